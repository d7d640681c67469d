import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a recurrence', () => {
  test.each([
    'Hx of seizures, has not had one in years',
    'Hx of seizures, had one in 2019',
    'Fall precautions, had one biscuit',
    'No falls. Loose stools, had another',
    'Hx of seizures, call if having another',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Seizure free for years but had one just after supper',
    'Had a rapid response last admission, calling another one right now',
    'Hx of falls. Had another at 0300',
    'Fell last year, happened again tonight',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a double negation', () => {
  test.each(['Remains seizure free'])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each(['No longer seizure free', 'Not free of chest pain yet'])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
