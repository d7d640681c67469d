import { detectUrgentFindings } from '../detectUrgentFindings.js';

describe('a history cue', () => {
  test.each([
    'B/G seizures and COPD',
    'PCN allergy - anaphylaxis',
    'Previously had anaphylaxis to nuts',
    'Prior variceal bleeding',
    'Used to get chest pain',
    'Hx of depression and suicidal ideation',
    'Hx of attempted suicide',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Hx COPD, resp distress',
    'Old IV site bleeding',
    'Known diabetic unresponsive',
    'Previous shift reported seizure',
    'Gauze used to stop bleeding',
    'Patient with a history of epilepsy is seizing',
    'Pt with hx depression says she wants to kill herself',
    'Previous nurse reported chest pain',
    'Past 2 hours chest pain',
    'Pt allergic to cefazolin, lips swelling',
    'Patient with history of ulcers started bleeding',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a time after the event', () => {
  test.each([
    'Febrile seizures as a toddler, none since',
    'Broke her wrist in a fall two summers ago',
    'Seizures when she was young',
    'Had his first seizure when he was 12',
    'Heart attack in the 1990s',
    'Last seizure 6 mo ago',
    'GI bleed 1987',
    'Bleeding after surgery in 2010',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Seizure and sats back in the eighties',
    'Unresponsive with HR in the 40s',
    'Unresponsive and back in the 40s',
    'Fell when she was a little dizzy',
    'Seizures as a toddler, seizing now',
    'Fell two summers ago and fell again tonight',
    'Fell in the winter garden',
    'Pt fell as a student nurse was walking him',
    'Fell as a toddler ran past',
    'Overdose in youth hostel',
    'Fell not long ago',
    'Fall 2010, MD aware',
    'PPH of 2000 ml',
    'Unresponsive as of 2030',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a later time that dates something else', () => {
  test.each([
    'Chest pain same as when she was younger',
    'Seizure like she had as a toddler',
    'First seizure since back in the eighties',
    'Bleeding from PICC placed last week',
    'Seizure after stopping Keppra 2 weeks ago',
    'Chest pain and he had a stent 2 years ago',
    'Started having seizures a month ago',
    'Chest pain s/p CABG 4 days ago',
    'Heavy bleeding after delivery 2 days ago',
    'Seizure lasting 2 min last one was 3 years ago',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});

describe('a time before the event', () => {
  test.each([
    'In 2011 she was hospitalized for a GI bleed',
    'Three weeks ago he was playing soccer, was tackled, and fell',
    'Warfarin stopped last year after a GI bleed',
    'Admitted 3 days ago s/p fall',
  ])('does not flag "%s"', (text) => {
    expect(detectUrgentFindings(text)).toEqual([]);
  });

  test.each([
    'Tonsillectomy 5 days ago bleeding',
    'Stent 2 weeks ago c/o chest pain',
    'Surgery last week, she fell in the bathroom',
    'Man in his 80s found on floor',
    'Admitted 3 days ago with pneumonia, pt fell in the bathroom',
    'CABG 5 days ago, while walking pt collapsed',
  ])('flags "%s"', (text) => {
    expect(detectUrgentFindings(text)).not.toEqual([]);
  });
});
