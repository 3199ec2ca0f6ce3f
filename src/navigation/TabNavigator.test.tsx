import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../test/app';

it('renders the Projects tab without showing it once the app is idle', async () => {
  jest
    .spyOn(globalThis, 'requestIdleCallback')
    .mockImplementation((callback) => setTimeout(callback));

  await renderApp();

  await waitFor(() =>
    expect(
      screen.getByLabelText('Sort projects', { includeHiddenElements: true }),
    ).not.toBeVisible(),
  );
  expect(screen.getByRole('tab', { name: 'Patterns' })).toBeSelected();
});
