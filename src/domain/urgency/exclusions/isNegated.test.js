import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a negator before the event', () => {
  test.each([
    'Never had chest pain',
    'No chest pain this morning',
    'Has not rebled',
    "Doesn't appear to be bleeding",
    'EEG did not capture any seizures',
    'Nothing to suggest bleeding',
    'Stood w/out syncope',
    'Dnies chest pain',
    'Non-bleeding ulcer',
    'Zero falls this shift',
    'Almost fell',
    'Not aware of any bleeding',
    '+nausea -chest pain',
    'No concern for bleeding',
    'A&Ox3, -CP, lungs clear',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Nil by mouth bleeding PR',
    'Did not see him fall',
    'Not sleeping chest pain',
    'Almost unresponsive',
    'Pain 0 bleeding from drain',
    'Ambulated without walker and sustained a fall',
    'No injuries sustained in fall',
    'No recollection of fall',
    'MD not aware of chest pain yet',
    'Bed 4 -chest pain',
    'Denies pain, vomiting blood',
    'No BP no pulse',
    'No heparin d/t bleeding',
    'No new orders for chest pain',
    'Denies pain, seizure x2',
    '-Fell at 0300 -MD notified',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a negated list with a modifier', () => {
  test.each([
    'Denies dizziness when standing, syncope, or falls',
    'Does not have pain with urination or vaginal bleeding',
    "Didn't hit head or lose consciousness",
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Denies pain when resting or walking but chest pain on stairs',
    'Denies SOB admits chest pain',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a negator that presupposes the event', () => {
  test.each(['Denies chest pain this long shift', 'No recurrence of the chest pain'])(
    'does not flag "%s"',
    (text) => {
      expect(detectUrgentFindings(text)).toEqual([]);
    },
  );

  test.each([
    'Never had chest pain this bad, he says',
    'Has never bled this much',
    'Never seen so much bleeding',
    'Never had such severe chest pain',
    'Has not had a seizure as long as this',
    'Never had worse chest pain',
    'Never fallen before tonight',
    'Did not notice bleeding until the turn',
    'No known cause for the bleeding',
    'Denies hitting head in the fall',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a negator after the event', () => {
  test.each([
    'Chest pain has not recurred',
    'Seizure activity was not observed',
    'Chest pain and SOB denied',
    'Bleeding or hematoma not noted',
    'Falls this shift: none',
    'Chest pain (-)',
    'Chest pain or SOB? No',
    'Chest pain on exertion? No',
    'Lost consciousness: no',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Fall was not observed',
    'Chest pain not reported to MD yet',
    'Chest pain, SOB denied',
    'Bleeding free flowing from wound',
    'CT head after fall negative',
    'Trop sent for chest pain, negative',
    'Fall with injury? No',
    'Chest pain prevented him from sleeping',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a question or check', () => {
  test.each([
    'asked him about chest pain and he said no',
    'Pad inspected for bleeding, nil found',
    'Examined for signs of bleeding and there was none',
    'Checked groin for bleeding - dry',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Chest pain, nothing found',
    'Asked him about chest pain and he said no better',
    'Asked him about chest pain and he said yes',
    'Offered morphine for chest pain and he said no',
    'Pad inspected for bleeding, large clots found',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
