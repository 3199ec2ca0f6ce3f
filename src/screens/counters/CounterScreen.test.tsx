import { renderApp } from '../../../test/app';
import { fillField, pressButton } from '../../../test/app/interactions';

import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { DEFAULT_COUNTER } from '@/domain/counters/model';
import { updateCounterPreferences } from '@/storage/counterPreferencesStore';
import { activateCounter, deleteCounter } from '@/storage/counterStore';
import { exportStores, mergeStores } from '@/storage/storeBackup';

const PROJECT_ID = 5001;
const ROUTE = ['Counter', { projectId: PROJECT_ID, projectName: 'Winter socks' }];
const LEG = {
  ...DEFAULT_COUNTER,
  id: 'leg',
  name: 'Leg',
  count: { ...DEFAULT_COUNTER.count, row: 42 },
  repeats: [{ id: 'stripes', name: 'Stripes', rowCount: 6, firstRow: 1 }],
  reminders: [{ id: 'decrease', text: 'Decrease', firstRow: 43, interval: 4, occurrenceCount: 8 }],
};

async function renderCounter() {
  const app = await renderApp({ route: ROUTE });
  act(() => activateCounter(PROJECT_ID, LEG));
  return app;
}

async function expectRow(counterName, row) {
  const actual = await screen.findByRole('adjustable', { name: counterName });
  expect(actual).toHaveTextContent(String(row));
}

test('the first tap of a project survives a restart', async () => {
  const app = await renderApp({ route: ROUTE });
  await pressButton('Add a row');
  await app.restart();
  await app.navigate(...ROUTE);
  await expectRow('Main counter', 1);
});

test('a tap announces the row, its reminder and the repeat', async () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  await renderCounter();
  await pressButton('Add a row');
  expect(announce).toHaveBeenLastCalledWith('Row 43. Decrease. Stripes: 1 of 6');
});

test('a screen reader swipe changes the row', async () => {
  await renderCounter();
  fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
    nativeEvent: { actionName: 'decrement' },
  });
  await expectRow('Leg', 41);
});

test('a row with a reminder has its own haptic effect', async () => {
  const app = await renderCounter();
  await pressButton('Add a row');
  await pressButton('Add a row');
  expect(app.services.haptics.play.mock.calls).toEqual([['warning'], ['medium']]);
});

test('a tap plays no haptic effect when haptics are off', async () => {
  const app = await renderCounter();
  act(() => updateCounterPreferences({ hasHaptics: false }));
  await pressButton('Add a row');
  expect(app.services.haptics.play).not.toHaveBeenCalled();
});

test('leaving the counter releases the keep-awake lock', async () => {
  const app = await renderCounter();
  const releaseLock = app.services.keepAwake.acquire.mock.results.at(-1).value;
  expect(releaseLock).not.toHaveBeenCalled();
  await pressButton('Back');
  await waitFor(() => expect(releaseLock).toHaveBeenCalled());
});

test('the time of the last tap is shown', async () => {
  await renderCounter();
  await pressButton('Add a row');
  expect(screen.getByText(/^Row added just now · \d/)).toBeOnTheScreen();
});

test('the reminder of the next row is shown ahead', async () => {
  await renderCounter();
  expect(screen.getByText('Next row: Decrease')).toBeOnTheScreen();
});

test('a cancelled reset keeps the row', async () => {
  await renderCounter();
  await pressButton('Reset');
  await pressButton('Cancel');
  await expectRow('Leg', 42);
});

test('undo reverses a confirmed reset', async () => {
  await renderCounter();
  await pressButton('Reset');
  await pressButton('Reset to 0');
  await expectRow('Leg', 0);
  await pressButton('Undo');
  await expectRow('Leg', 42);
});

test('each counter of a project keeps its own row', async () => {
  await renderCounter();
  await pressButton(/^Counters:/);
  await pressButton('New counter');
  await fillField('Name', 'Foot');
  await pressButton('Save');
  await pressButton('Add a row');
  await expectRow('Foot', 1);
  await pressButton(/^Counters:/);
  fireEvent.press(screen.getByRole('radio', { name: /^Leg/ }));
  await expectRow('Leg', 42);
});

test('a double tap on Save creates one counter', async () => {
  const app = await renderCounter();
  await app.navigate('CounterForm', { projectId: PROJECT_ID, isNew: true });
  await fillField('Name', 'Foot');
  const saveButton = screen.getByRole('button', { name: 'Save' });
  fireEvent.press(saveButton);
  fireEvent.press(saveButton);
  await pressButton(/^Counters: Foot/);
  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('deleting a counter deletes its repeats and reminders', async () => {
  const app = await renderCounter();
  await app.navigate('CounterForm', { projectId: PROJECT_ID, isNew: false });
  await pressButton('Delete counter');
  expect(screen.getByText(/1 repeat and 1 reminder will be deleted too/)).toBeOnTheScreen();
  await pressButton('Delete');
  await expectRow('Main counter', 0);
  expect(screen.queryByText(/Stripes|Decrease/)).toBeNull();
});

test('a backup restores a deleted counter', async () => {
  await renderCounter();
  const backup = exportStores();
  act(() => deleteCounter(PROJECT_ID, LEG.id));
  act(() => mergeStores(backup));
  await expectRow('Leg', 42);
});
