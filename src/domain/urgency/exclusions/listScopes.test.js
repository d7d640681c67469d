import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a past-tense verb in a scope', () => {
  test.each(['Never fell', 'Denies that she fell'])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'No slippers fell in hall',
    'Denied leave absconded',
    'Got up without help and hit her head',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a current state in a scope', () => {
  test.each([
    'Was never unresponsive',
    'Denies passive suicidal thoughts',
    'Denies homicidal and suicidal ideation',
    'No longer seizing',
    'Denies any current or past suicidal ideation',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'No answer at the door unresponsive',
    "Doesn't have IV access seizing",
    'Avoiding eye contact suicidal',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('an event with its own details in a scope', () => {
  test.each([
    'No seizure at 0300',
    'No breakthrough seizures overnight',
    'No fever, um, chest pain or cough',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'No visitors seizure at 0300',
    "Hasn't had breakfast chest pain started",
    'Education done chest pain at 1400',
    'No BM, um, bleeding from the rectum',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
