import { createFakeLanguageModel } from './createFakeLanguageModel.js';

const RECORD = {
  notes: [
    {
      time: 'yesterday 21:00',
      text: 'lantus 28 units given. Walked 20 m with a frame',
      isUrgent: false,
    },
    { time: '03:10', text: 'Found on the floor', isUrgent: true },
    { time: '04:00', text: 'If systolic is under 90, call the resident.', isUrgent: false },
  ],
  vitals: [
    { time: 'yesterday 20:00', readings: ['BP 128/76', 'HR 88'], isUrgent: false },
    { time: '05:00', readings: ['BP 104/62'], isUrgent: false },
  ],
  tasks: [{ title: 'Repeat lactate', priority: 'urgent', due: null }],
};

async function generateSections(record) {
  const messages = [{ role: 'user', content: JSON.stringify(record) }];
  const { content } = await createFakeLanguageModel().createCompletion({ messages });
  return JSON.parse(content);
}

test('says in the report that it is a stand-in', async () => {
  expect((await generateSections(RECORD)).situation).toMatch(/stand-in/i);
});

test.each([
  ['background', 'Lantus 28 units given (noted yesterday 21:00).'],
  [
    'assessment',
    'BP went from 128/76 to 104/62. Walked 20 m with a frame (noted yesterday 21:00).',
  ],
  ['recommendation', 'If systolic is under 90, call the resident (noted 04:00).'],
])('builds %s from the record', async (sectionName, expectedText) => {
  expect((await generateSections(RECORD))[sectionName]).toBe(expectedText);
});

test.each(['Found on the floor', 'HR 88', 'Repeat lactate'])(
  'omits "%s", which the app adds itself',
  async (text) => {
    expect(JSON.stringify(await generateSections(RECORD))).not.toContain(text);
  },
);

test.each(['notes', 'vitals'])('fills four sections for a record without %s', async (fieldName) => {
  const sections = await generateSections({ ...RECORD, [fieldName]: [] });
  expect(Object.values(sections).filter(Boolean)).toHaveLength(4);
});

test('omits a dose that a later note corrects', async () => {
  const correction = { time: '05:00', text: 'Correction: lantus 18 not 28', isUrgent: false };
  const { background } = await generateSections({
    ...RECORD,
    notes: [...RECORD.notes, correction],
  });
  expect(background).toBe('Correction: lantus 18 not 28 (noted 05:00).');
});

test('refers to the open tasks when no note has a plan', async () => {
  const { recommendation } = await generateSections({ ...RECORD, notes: [] });
  expect(recommendation).toBe('Continue with the open tasks.');
});

test('omits a note with urgent vitals, which the app quotes itself', async () => {
  const notes = [{ time: '02:10', text: 'Pain 9, morphine given', isUrgent: false }];
  const vitals = [{ time: '02:10', readings: ['Pain 9/10'], isUrgent: true }];
  const sections = await generateSections({ ...RECORD, notes, vitals });
  expect(JSON.stringify(sections)).not.toContain('morphine');
});

test('puts the result of a recheck in assessment', async () => {
  const notes = [{ time: '03:20', text: 'recheck BG 104', isUrgent: false }];
  expect((await generateSections({ ...RECORD, notes })).assessment).toContain('Recheck BG 104');
});
