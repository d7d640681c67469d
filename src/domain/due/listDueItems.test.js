import { buildMedication, buildPatientRecord, buildTask } from '../../../test/factories.js';
import { isItemOverdue, listDueItems } from './listDueItems.js';
import { listReminders } from './listReminders.js';

const DUE_AT = '2027-01-09T07:00:00.000Z';

function listTitles(records) {
  return listDueItems(buildPatientRecord(records)).map(({ title }) => title);
}

test.each([
  { status: 'held' },
  { status: 'stopped' },
  { frequency: 'q4h PRN' },
  { nextDueAt: null },
  { lastGivenAt: DUE_AT },
])('a medication with %j is not due', (fields) => {
  expect(listTitles({ medications: [buildMedication({ nextDueAt: DUE_AT, ...fields })] })).toEqual(
    [],
  );
});

test.each([{ completed: true }, { dueAt: null }])('a task with %j is not due', (fields) => {
  expect(listTitles({ tasks: [buildTask({ dueAt: DUE_AT, ...fields })] })).toEqual([]);
});

test('items sort by time, then by urgency', () => {
  const medications = [buildMedication({ nextDueAt: DUE_AT })];
  const tasks = [
    buildTask({ title: 'Tomorrow', priority: 'urgent', dueAt: '2027-01-10T06:00:00.000Z' }),
    buildTask({ title: 'Urgent', priority: 'urgent', dueAt: DUE_AT }),
  ];
  expect(listTitles({ medications, tasks })).toEqual(['Urgent', 'Lisinopril 20 mg', 'Tomorrow']);
});

test.each([
  ['07:00:59', false],
  ['07:01:00', true],
])('at %s an item due at 07:00 is overdue: %s', (time, expected) => {
  expect(isItemOverdue({ dueAt: DUE_AT }, new Date(`2027-01-09T${time}Z`))).toBe(expected);
});

test('items due in the same minute share one reminder', () => {
  const items = listDueItems({
    medications: [buildMedication({ nextDueAt: '2027-01-09T07:00:42.000Z' })],
    tasks: [buildTask({ dueAt: DUE_AT })],
  });
  expect(listReminders(items)).toEqual([{ dueAt: DUE_AT, kind: 'mixed', count: 2 }]);
});
