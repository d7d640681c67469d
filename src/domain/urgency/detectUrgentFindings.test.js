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
