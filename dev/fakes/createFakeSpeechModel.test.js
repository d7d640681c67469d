import { detectUrgentFindings } from '../../src/domain/urgency/detectUrgentFindings.js';
import { parseVitals } from '../../src/domain/vitals/parseVitals.js';
import { createFakeSpeechModel } from './createFakeSpeechModel.js';

const { createTranscription } = createFakeSpeechModel();

test('says in the transcript that it is a stand-in', async () => {
  expect(await createTranscription()).toMatch(/stand-in/i);
});

test('returns text without vitals', async () => {
  expect(parseVitals(await createTranscription()).readings).toEqual([]);
});

test('returns text without an urgent finding', async () => {
  expect(detectUrgentFindings(await createTranscription())).toEqual([]);
});
