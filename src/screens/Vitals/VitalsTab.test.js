import { act, screen } from '@testing-library/react-native';
import times from 'lodash/times.js';
import { Dimensions } from 'react-native';

import { buildVitalEntry } from '../../../test/factories.js';
import { renderApp, renderPatientDetail } from '../../../test/renderApp.js';
import { openTab, pressButton, sendQuickNote } from '../../../test/userActions.js';
import { vitalEntrySaved } from '../../store/slices/vitalsSlice.js';
import { endShift } from '../../store/thunks/pastShiftThunks.js';

const DEFAULT_WINDOW = Dimensions.get('window');

beforeEach(() => Dimensions.set({ window: DEFAULT_WINDOW }));

async function renderVitalsTab(vitals) {
  const app = await renderPatientDetail();
  await openTab('Vitals');
  // Dispatched after `openTab`: on iOS a Timeline entry is also a button named "Vitals".
  await act(async () => vitals.forEach((entry) => app.store.dispatch(vitalEntrySaved(entry))));
  return app;
}

async function openNoteEntryActions() {
  const app = await renderVitalsTab([]);
  await sendQuickNote('pulse 72');
  await pressButton('06:40. HR 72');
  return app;
}

test('a critical value has an arrow', async () => {
  await renderVitalsTab([buildVitalEntry({ heartRate: 124 })]);
  const row = screen.getByRole('button', { name: '06:15. HR 124, Critically high' });
  expect(row).toHaveTextContent(/↑124/);
});

test('a trend has a spoken summary', async () => {
  await renderVitalsTab([
    buildVitalEntry({ heartRate: 124, recordedAt: new Date('2027-01-09T03:10').toISOString() }),
    buildVitalEntry({ heartRate: 112 }),
  ]);
  expect(screen.getByRole('img', { name: /^HR trend/ })).toHaveAccessibleName(
    'HR trend: latest HR 112 at 06:15. First of 2 readings: HR 124 at 03:10, Critically high. 1 critical',
  );
});

test('a table of 200 entries mounts only its first rows', async () => {
  await renderVitalsTab(times(200, () => buildVitalEntry({ heartRate: 72 })));
  expect(screen.getAllByLabelText('06:15. HR 72').length).toBeLessThan(30);
});

test('editing an entry from a note opens the note', async () => {
  await openNoteEntryActions();
  await pressButton(/^Edit vitals/);
  expect(screen.getByLabelText('Note text')).toHaveDisplayValue('pulse 72');
});

test('deleting an entry from a note keeps the note', async () => {
  const { getRecord } = await openNoteEntryActions();
  await pressButton(/^Delete vitals/);
  expect(getRecord()).toMatchObject({ notes: [{ text: 'pulse 72' }], vitals: [] });
});

test('Undo restores an entry deleted from a note', async () => {
  const { getRecord } = await openNoteEntryActions();
  await pressButton(/^Delete vitals/);
  await pressButton('Undo');
  expect(getRecord().vitals).toMatchObject([{ heartRate: 72 }]);
});

test('at 200% text each value in a row has its own label', async () => {
  Dimensions.set({ window: { ...DEFAULT_WINDOW, width: 360, fontScale: 2 } });
  await renderVitalsTab([buildVitalEntry({ heartRate: 72 })]);
  expect(screen.getByRole('button', { name: '06:15. HR 72' })).toHaveTextContent(/HR 72/);
});

test('an ended shift shows its entries without controls', async () => {
  const { store } = await renderApp({
    activeShift: { vitals: [buildVitalEntry({ heartRate: 72 })] },
  });
  await act(() => store.dispatch(endShift()));
  await pressButton(/^(Open shift )?Jan 8 Night/);
  await pressButton(/^Bed 2 · R\.M\./);
  await openTab('Vitals');
  expect(screen.getByLabelText('06:15. HR 72')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /^06:15\. |Add vitals/ })).toBeNull();
});
