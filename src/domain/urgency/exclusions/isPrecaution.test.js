import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('an event name that modifies a noun', () => {
  test.each([
    'Falls sensor in place',
    'Seizure log updated',
    'Chest pain pathway leaflet given',
    'CPR status discussed',
    'Morse fall scale 45',
    'Falls: high risk',
    'Fall protocol continued',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Had a fall alarm did not sound',
    'Post-fall assessment done',
    'Chest pain scale 7',
    'Chest pain history of MI',
    'Found unresponsive prone in bed',
    'Sepsis screen positive',
    'Meets rapid response criteria',
    'Seizure protocol initiated',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('emergency equipment', () => {
  test.each(['Hemorrhage supplies restocked', 'Code blue button tested'])(
    'does not flag "%s"',
    (text) => {
      expect(detectUrgentFindings(text)).toEqual([]);
    },
  );

  test.each(['Anaphylaxis kit used', 'Code blue button pressed', 'Seizure rescue med given'])(
    'flags "%s"',
    (text) => {
      expect(detectUrgentFindings(text)).not.toEqual([]);
    },
  );
});

describe('a list of precautions', () => {
  test.each([
    'On fall, seizure and bleeding precautions',
    'Fall/seizure precautions',
    'Fall and swallow precautions maintained',
    'Fall precautions in place and pain 3/10',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Seizure, fall precautions started',
    'Had a seizure and fall precautions started',
    'Fall, unwitnessed, high risk',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
