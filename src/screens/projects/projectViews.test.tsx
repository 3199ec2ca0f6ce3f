import { failWith, renderApp } from '../../../test/app';

import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/app/interactions';
import { createProject } from '../../../test/fixtures/projects';

const SOCKS = createProject();
const SHAWL = createProject({ id: 5002, name: 'Dusk shawl', status: 'hibernating', progress: 30 });
const MEMBER_PROJECT = createProject({ id: 9, ownerUsername: 'signe', isOwn: false });

async function openList(api = {}) {
  const app = await renderApp({
    route: ['Tabs', { screen: 'Projects' }],
    api: { 'GET /projects': { projects: [SOCKS, SHAWL] }, 'GET /projects/5001': SOCKS, ...api },
  });
  await screen.findByRole('button', { name: /^Dusk shawl/ });
  return app;
}

describe('list', () => {
  it('shows only the projects with the chosen status', async () => {
    await openList();

    fireEvent.press(screen.getByRole('radio', { name: 'Hibernating' }));

    expect(screen.getByText('Dusk shawl')).toBeVisible();
    expect(screen.queryByText('Winter socks')).toBeNull();
  });

  it('shows the counter’s row on the card', async () => {
    const app = await openList();
    await app.navigate('Counter', { projectId: SOCKS.id, projectName: SOCKS.name });

    await pressButton('Add a row');
    await pressButton('Back');

    expect(await screen.findByText('In progress · row 1')).toBeVisible();
  });
});

describe('detail', () => {
  it('opens the counter offline without the project’s details', async () => {
    const app = await openList();
    await app.setOffline(true);
    await pressButton(/^Dusk shawl/);

    await pressButton('Count rows');

    expect(app.getRouteName()).toBe('Counter');
  });

  it('offers no counter for a listed project that was deleted', async () => {
    await openList({ 'GET /projects/5002': failWith(404, 'not_found') });

    await pressButton(/^Dusk shawl/);

    await screen.findByText('Not found');
    expect(screen.queryByRole('button', { name: 'Count rows' })).toBeNull();
  });
});

it('opens a gallery project without editing controls', async () => {
  const projects = [{ ...MEMBER_PROJECT, thumbUrl: 'a.jpg', photoUrl: 'a.jpg' }];
  await renderApp({
    route: ['ProjectGallery', { patternId: 7 }],
    api: {
      'GET /patterns/7/projects': { projects, totalCount: 1 },
      'GET /projects/9': MEMBER_PROJECT,
    },
  });

  await pressButton('Winter socks by signe');

  await screen.findByText('by signe');
  expect(screen.queryByRole('button', { name: /Add photo|Edit project|Count rows/ })).toBeNull();
});
