import { CONNECTION_FAILURE, failWith, NO_RESPONSE, renderApp } from '../../../test/app';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../test/app/interactions';
import { createProject } from '../../../test/fixtures/projects';

const PROJECT = createProject();
const NOTES_LABEL = 'Notes (public on Ravelry)';

const waitForDetail = () => screen.findByRole('button', { name: 'Add photo' });
const echoProject = ({ body }) => createProject(body);
const getKeys = (app) =>
  app.api.getCalls('POST /projects').map(({ headers }) => headers['idempotency-key']);

async function openCastOn(api = {}, params = undefined) {
  const app = await renderApp({
    route: ['CastOn', params],
    api: { 'POST /projects': echoProject, 'GET /projects/{projectId}': PROJECT, ...api },
  });
  await fillField('Name', 'Garden hat');
  return app;
}

function openEdit(api = {}, project = PROJECT) {
  return renderApp({
    route: ['EditProject', { projectId: project.id }],
    api: { 'GET /projects/{projectId}': project, 'PATCH /projects/{projectId}': project, ...api },
  });
}

describe('Cast on', () => {
  it('sends one request for a double tap', async () => {
    const app = await openCastOn();
    const button = screen.getByRole('button', { name: 'Save' });

    fireEvent.press(button);
    fireEvent.press(button);
    await waitForDetail();

    expect(getKeys(app)).toHaveLength(1);
  });

  it('repeats the key after a restart during the request', async () => {
    const app = await openCastOn();
    app.api.once('POST /projects', NO_RESPONSE);
    await pressButton('Save');
    await waitFor(() => expect(getKeys(app)).toHaveLength(1));

    await app.restart();
    await app.navigate('CastOn');
    await pressButton('Save');
    await waitForDetail();

    const [expected, actual] = getKeys(app);
    expect(actual).toBe(expected);
  });

  it('resends only on the member’s Retry', async () => {
    const app = await openCastOn();
    app.api.once('POST /projects', failWith(502, 'upstream_unavailable'));
    app.api.once('POST /projects', failWith(409, 'outcome_unknown'));

    await pressButton('Save');
    await pressButton('Retry');
    await waitForDetail();

    const actual = app.api.getCalls('POST /projects').map(({ query }) => query.get('resend'));
    expect(actual).toEqual(['false', 'false', 'true']);
  });

  it('applies later edits to the project that a lost response had created', async () => {
    const app = await openCastOn({ 'PATCH /projects/{projectId}': PROJECT });
    app.api.once('POST /projects', CONNECTION_FAILURE);
    await pressButton('Save');
    await screen.findByText('Needs connection');
    app.api.on('POST /projects', echoProject(app.api.getCalls('POST /projects')[0]));

    await fillField('Name', 'Garden beret');
    await pressButton('Retry');
    await waitForDetail();

    const [{ body }] = app.api.getCalls('PATCH /projects/{projectId}');
    expect(body.changes).toEqual({ name: 'Garden beret' });
  });

  it('queues nothing offline', async () => {
    const app = await openCastOn();
    await app.setOffline(true);

    await pressButton('Save');
    await screen.findByText('Needs connection');
    await app.setOffline(false);

    expect(getKeys(app)).toEqual([]);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Garden hat');
  });

  it('keeps the draft through an expired session and a restart', async () => {
    const app = await openCastOn();

    await app.expireSession();
    await app.restart();
    await app.signIn();
    await screen.findByRole('tab', { name: 'Patterns' });
    await app.navigate('CastOn');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Garden hat');
  });

  it('removes the queue entry that it started from', async () => {
    const app = await openCastOn({}, { patternId: 7, patternName: 'Dusk', queueEntryId: 31 });

    await pressButton('Save');

    await waitFor(() => expect(app.api.getCalls('DELETE /queue/31')).toHaveLength(1));
  });

  it('keeps the queue entry if its pattern was unlinked', async () => {
    const app = await openCastOn({}, { patternId: 7, patternName: 'Dusk', queueEntryId: 31 });
    await pressButton('Clear Pattern');

    await pressButton('Save');
    await waitForDetail();

    expect(app.api.getCalls('DELETE /queue/31')).toEqual([]);
  });
});

describe('Edit', () => {
  it('sends only the changed field of a project from the website', async () => {
    const project = createProject({
      craft: 'other',
      startedAt: '2025-03',
      notes: 'x'.repeat(10_001),
    });
    const app = await openEdit({}, project);

    await pressButton('Increase progress');
    await pressButton('Save');

    await waitFor(() => expect(app.getRouteName()).not.toBe('EditProject'));
    const [{ body }] = app.api.getCalls('PATCH /projects/{projectId}');
    expect(body).toEqual({
      baseRevision: 'revision-1',
      overwrite: false,
      changes: { progress: 70 },
    });
  });

  it('refuses a finish date before the start date', async () => {
    await openEdit();
    fireEvent.press(await screen.findByRole('radio', { name: 'Finished' }));
    await pressButton(/^Finish date/);
    fireEvent(screen.getByTestId('date-picker'), 'select', '2026-10-27');

    await pressButton('Save');

    expect(
      await screen.findByText('The finish date can’t be before the start date.'),
    ).toBeVisible();
  });

  it('follows another device’s change while nothing is typed', async () => {
    const app = await openEdit();
    await screen.findByLabelText(NOTES_LABEL);
    app.api.on(
      'GET /projects/{projectId}',
      createProject({ notes: 'Newer', revision: 'revision-2' }),
    );

    await app.emitChange('project', PROJECT.id);

    await waitFor(() => expect(screen.getByLabelText(NOTES_LABEL)).toHaveDisplayValue('Newer'));
  });

  it('keeps a restored draft’s revision, so that a newer version conflicts', async () => {
    const app = await openEdit({ 'PATCH /projects/{projectId}': failWith(409, 'conflict') });
    await fillField(NOTES_LABEL, 'Mine');
    app.api.on(
      'GET /projects/{projectId}',
      createProject({ notes: 'Newer', revision: 'revision-2' }),
    );
    await app.restart();
    await app.navigate('EditProject', { projectId: PROJECT.id });

    await pressButton('Save');

    await screen.findByRole('button', { name: 'Keep mine' });
    const [{ body }] = app.api.getCalls('PATCH /projects/{projectId}');
    expect(body).toMatchObject({ baseRevision: 'revision-1', changes: { notes: 'Mine' } });
  });

  it('asks before discarding edits', async () => {
    await openEdit();
    await fillField(NOTES_LABEL, 'Mine');

    await pressButton('Close');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });
});

describe('errors that no longer apply', () => {
  it('clears the progress error when Finished sets the progress', async () => {
    await openEdit();
    await fillField('Progress (%)', '120');
    await pressButton('Save');
    await screen.findByText(/whole number/);

    fireEvent.press(screen.getByRole('radio', { name: 'Finished' }));

    await waitFor(() => expect(screen.queryByText(/whole number/)).toBeNull());
  });

  it('hides the toast of a failed save once a later save has succeeded', async () => {
    const app = await openCastOn();
    await app.setOffline(true);
    await pressButton('Save');
    await screen.findByRole('button', { name: 'Retry' });
    await app.setOffline(false);

    await pressButton('Save');
    await waitForDetail();

    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });
});
