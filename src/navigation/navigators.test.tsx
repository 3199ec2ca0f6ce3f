import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { ScreenStackItem } from 'react-native-screens';

import { renderApp } from '../../test/app';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

describe('tab preloading', () => {
  async function renderIdleApp() {
    jest
      .spyOn(globalThis, 'requestIdleCallback')
      .mockImplementation((callback) => setTimeout(callback));
    const app = await renderApp({ api: { 'GET /boards': { boards: [] } } });
    await screen.findByLabelText('Import and backup', { includeHiddenElements: true });
    return app;
  }

  afterEach(() => jest.mocked(requestIdleCallback).mockRestore());

  it('renders an unvisited tab without showing it', async () => {
    await renderIdleApp();

    const actual = screen.getByLabelText('Sort projects', { includeHiddenElements: true });

    expect(actual).not.toBeVisible();
  });

  it('sends no request for an unvisited tab', async () => {
    const { api } = await renderIdleApp();

    expect([...api.getCalls('GET /boards'), ...api.getCalls('GET /projects')]).toEqual([]);
  });

  it('loads a preloaded tab at its first visit', async () => {
    await renderIdleApp();

    await act(async () => fireEvent.press(screen.getByRole('tab', { name: 'Boards' })));

    await waitFor(() => expect(screen.getByText('No boards yet')).toBeVisible());
  });
});

describe('screen transitions', () => {
  it.each([
    [false, 'slide_from_bottom'],
    [true, 'none'],
  ])('with reduced motion %s use the animation %s', async (isMotionReduced, expected) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);

    await renderApp({ route: ['PatternFilters'] });

    const actual = screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.stackAnimation;
    expect(actual).toBe(expected);
  });
});
