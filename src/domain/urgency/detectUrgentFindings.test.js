import { detectUrgentFindings } from './detectUrgentFindings.js';

test.each([
  ['Unwitnessed fall in bathroom', 'Fall'],
  ['c/o CHEST  PAIN', 'Chest pain'],
  ['Found unresponsive.', 'Unresponsive'],
  ['bleeding from drain site', 'Bleeding'],
  ['Rapid response called', 'Rapid response'],
  ['two seizures overnight', 'Seizure'],
])('flags "%s" as %s', (text, reason) => {
  expect(detectUrgentFindings(text)).toMatchObject([{ reason }]);
});

test('ignores a keyword inside another word', () => {
  expect(detectUrgentFindings('Left fallopian tube removed')).toEqual([]);
});

test('returns index ranges in text order', () => {
  expect(detectUrgentFindings('seizure, then fall')).toEqual([
    { reason: 'Seizure', startIndex: 0, endIndex: 7 },
    { reason: 'Fall', startIndex: 14, endIndex: 18 },
  ]);
});

test.each([
  ['discovered on the carpet by the window', 'Fall'],
  ['pressure in the middle of his chest', 'Chest pain'],
  ['couldn’t rouse her for meds', 'Unresponsive'],
  ['vomited 200 ml blood', 'Bleeding'],
  ['new L facial droop', 'Stroke signs'],
  ['says he wants to end it all', 'Suicide risk'],
  ['slipped getting out of the bath', 'Fall'],
  ['legs went from under her', 'Fall'],
  ['pains in his upper chest', 'Chest pain'],
  ["doesn't respond to sternal rub", 'Unresponsive'],
  ['eyes open but not responding', 'Unresponsive'],
  ['soaking a pad an hour', 'Bleeding'],
  ['site re-bled', 'Bleeding'],
  ['groin site rebled after sitting up', 'Bleeding'],
  ['rearrested at 0300', 'Cardiac arrest'],
  ['reseized in CT', 'Seizure'],
  ['found on her bedroom floor', 'Fall'],
  ['pt went down on her right hip', 'Fall'],
  ['unable to be roused', 'Unresponsive'],
  ['MET was called', 'Rapid response'],
  ['pain 8/10 in left anterior chest', 'Chest pain'],
  ['blood coming out of his mouth', 'Bleeding'],
  ['checked for pulse, none', 'Cardiac arrest'],
  ['took all her sleeping pills at once', 'Overdose'],
  ['threatening suicide', 'Suicide risk'],
])('flags the synonym in "%s" as %s', (text, reason) => {
  expect(detectUrgentFindings(text)).toMatchObject([{ reason }]);
});

test.each([
  'fall',
  '- chest pain',
  'Denies pain, bleeding from IV site',
  'no BM, bleeding PR',
  'no socks on fell in bathroom',
  'no injury post fall',
  'no sign of the bleeding stopping',
  'no O2 needed bleeding from drain site',
  '?stroke',
  'could not stop the bleeding',
  'may have had a seizure',
  'looking for source of bleeding',
  'need to report a fall at 0300',
  'known epileptic had a seizure',
  '85 year old with chest pain',
  'gave ativan prn for seizure',
  'Wife states he had a seizure',
  'no bleeding earlier but it has restarted',
])('flags "%s" despite a nearby cue', (text) => {
  expect(detectUrgentFindings(text)).toHaveLength(1);
});

test.each([
  ['negated', 'no s/s of bleeding'],
  ['negated', 'No fever, chills, chest pain, or cough'],
  ['negated', 'Chest pain: denies'],
  ['history', 'PMH hypertension, seizures and GI bleed'],
  ['history', 'In 2005, he had a seizure'],
  ['hypothetical', 'call RRT if worse'],
  ['hypothetical', 'if bleeding recurs, page surgery'],
  ['a precaution', 'fall and seizure precautions'],
  ['about another person', 'Father died of a heart attack'],
  ['another sense', 'Hb fell to 9'],
])('ignores an event that is %s: "%s"', (_kind, text) => {
  expect(detectUrgentFindings(text)).toEqual([]);
});

function listReasons(text) {
  return detectUrgentFindings(text).map(({ reason }) => reason);
}

test.each([
  ['lips look dusky', 'Respiratory distress'],
  ["I can't catch my breath", 'Respiratory distress'],
  ['groin hematoma getting bigger', 'Bleeding'],
  ['mouth pulled to one side', 'Stroke signs'],
  ["she doesn't want to live", 'Suicide risk'],
  ['anaesthetist fast bleeped', 'Rapid response'],
  ['pushed adenosine 6', 'Arrhythmia'],
])('flags the sign or response in "%s" as %s', (text, reason) => {
  expect(listReasons(text)).toEqual([reason]);
});

test.each([
  ['BGL 1.9', 'Critical glucose'],
  ['glucose 38 mg/dL', 'Critical glucose'],
  ['K came back at 6.8', 'Critical potassium'],
  ['GCS 7', 'Unresponsive'],
])('flags the result in "%s" as %s', (text, reason) => {
  expect(listReasons(text)).toEqual([reason]);
});

test.each(['unresponsve', 'siezure', 'bleading'])('flags the misspelling "%s"', (text) => {
  expect(listReasons(text)).toHaveLength(1);
});

test.each([
  'History of chest pain for two days',
  'No nausea, um, chest pain is present',
  'denies nausea has chest pain',
  'husband left and she collapsed',
  'daughter at bedside says mom is having chest pain',
  'no pain meds helped the chest pain',
])('ends the scope of the cue before the event in "%s"', (text) => {
  expect(listReasons(text)).toHaveLength(1);
});

test.each([
  'pupils equal, dressing fixed',
  'tylenol given, nitro at bedside',
  'full blood count sent',
  "doesn't want to live alone",
  'abdomen soft not rigid',
  'no active bleeding is present',
  'vitamin K 2 mg given',
  'BG at 2 am was 110',
  'if BG is 50 give D50',
  'bed lowered to floor',
  'pain at chest tube site',
  'did not wake overnight',
  'lost pulse ox signal',
  'plan to hang blood at 1400',
  'did not want to wake up for vitals',
  'will go to the floor tomorrow',
  'MD is on the floor',
  'paged MD, did not get a response',
  'swallowed 2 tablets without difficulty',
  'LOC x4',
  'chest clear grips equal',
  'lost blood return on PICC',
  'chest drain to come out tomorrow',
  'pt is missing his dentures',
])('ignores the routine note "%s"', (text) => {
  expect(listReasons(text)).toEqual([]);
});
