import { screen } from '@testing-library/react-native';
import times from 'lodash/times.js';

import { buildVitalEntry } from '../../../test/factories.js';
import { renderPatientDetail } from '../../../test/renderApp.js';
import { openTab, pressButton, sendQuickNote } from '../../../test/userActions.js';

async function renderVitalsTab(vitals) {
  const app = await renderPatientDetail({ activeShift: { vitals } });
  await openTab('Vitals');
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
