import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a subject other than the patient', () => {
  test.each([
    'Hearing aid fell into the sheets, found it',
    'Wheelchair brake seized',
    'Ink bleeding on wristband',
    'Security seized his vape',
    'Call bell keeps falling off the rail',
    'Ferritin has fallen',
    'JP bulb collapsed',
    'Glucometer unresponsive',
    'Earplug fell out',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Reaching for hearing aid fell',
    'Hearing aid fell and she fell reaching for it',
    'Brake seized, pt fell',
    'Wheelchair fell over',
    'Bottle fell on his head',
    'While with security seized',
    'pt seized his arms jerking',
    'Low BP fell in bathroom',
    'On monitor unresponsive',
    'Margaret has fallen',
    'Mr Jones fell out overnight',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('an idiom', () => {
  test.each([
    'Fell fast asleep',
    'Fell behind on her medication',
    'Dressing change falls on Sunday',
    'Urea fell from 18 to 12',
    'Lives in Cedar Falls',
    'Had a fit of giggles',
    'Arrested by police',
    'Rapid response to antiemetic',
    'Back seized up',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Fell behind the door',
    'Fell under the table',
    'She fell on Tuesday',
    'Fell to one knee',
    'Fell within 5 min of sedation',
    'Fall due to wet floor',
    'Seized by the window',
    'Coded for 10 minutes',
    'Rapid response to room 12',
    'Pain in chest x 2 hours',
    'C/o CP, placed in wheelchair',
    'Called rapid response to evaluate patient',
    'Had a fit about 5 minutes ago',
    'Does not want to live with this pain anymore',
    'Pt coded as we were turning him',
    'Pt started seizing up',
    'vomited blood, uh, pressure 80 over 40',
    'Frank blood return from NG tube',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('the season', () => {
  test.each(['Flu shot due in the fall', 'Starts college this fall'])(
    'does not flag "%s"',
    (text) => {
      expect(detectUrgentFindings(text)).toEqual([]);
    },
  );

  test.each([
    'Hurt her wrist in the fall',
    'Collapsed back in the winter garden',
    'MD notified of this fall',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a failed treatment', () => {
  test.each([
    'Hiccups unresponsive to baclofen',
    'Cellulitis was unresponsive to flucloxacillin',
    'Unresponsive to laxatives',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Still unresponsive to Narcan',
    'Headache unresponsive to voice',
    'Bed 9 unresponsive to trap pinch',
    'Pt unresponsive to voice or medication',
    'Pt unresponsive to 2 doses of narcan',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a HAS-BLED score', () => {
  test.each(['HAS-BLED 3, pharmacy aware'])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each(['Has bled 3 times', 'Has bled 300 ml', 'Has bled 2, maybe 3 pads'])(
    'flags "%s"',
    (text) => {
      expect(detectUrgentFindings(text)).not.toEqual([]);
    },
  );
});
