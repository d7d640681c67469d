import { hasCodeLimitation, hasRecordedAllergy } from './patientAlerts.js';

test.each([
  ['Penicillin (hives)', true],
  ['NKDA, latex', true],
  ['nkda', false],
  ['No  known allergies.', false],
  ['Nil known', false],
  ['', false],
])('allergies %j are an alert: %s', (allergies, expected) => {
  expect(hasRecordedAllergy({ allergies })).toBe(expected);
});

test.each([
  ['DNR', true],
  ['Full code, no intubation', true],
  ['FULL CODE', false],
  ['', false],
])('code status %j is a limitation: %s', (codeStatus, expected) => {
  expect(hasCodeLimitation({ codeStatus })).toBe(expected);
});
