import { buildMedication } from '../../../test/factories.js';
import { groupMedications } from './groupMedications.js';

function listSortedNames(overrides) {
  const [group] = groupMedications(overrides.map(buildMedication));
  return group.medications.map(({ name }) => name);
}

test('groups are ordered active, held, stopped', () => {
  const medications = ['stopped', 'active', 'held'].map((status) => buildMedication({ status }));
  expect(groupMedications(medications).map(({ status }) => status)).toEqual([
    'active',
    'held',
    'stopped',
  ]);
});

test('the soonest due comes first, and no due time last', () => {
  const names = listSortedNames([
    { name: 'Aspirin' },
    { name: 'Cefepime', nextDueAt: '2027-01-09T16:00:00.000Z' },
    { name: 'Heparin', nextDueAt: '2027-01-09T11:00:00.000Z' },
  ]);
  expect(names).toEqual(['Heparin', 'Cefepime', 'Aspirin']);
});

test('a due time that a recorded dose covers sorts as no due time', () => {
  const names = listSortedNames([
    {
      name: 'Aspirin',
      nextDueAt: '2027-01-09T11:00:00.000Z',
      lastGivenAt: '2027-01-09T11:05:00.000Z',
    },
    { name: 'Cefepime', nextDueAt: '2027-01-09T16:00:00.000Z' },
  ]);
  expect(names).toEqual(['Cefepime', 'Aspirin']);
});
