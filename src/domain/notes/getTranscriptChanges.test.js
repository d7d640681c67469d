import { getTranscriptChanges } from './getTranscriptChanges.js';

const FAILED_NOTE = { text: 'Bolus is in.', transcriptText: 'Bolus is in.', isDraft: true };

test.each([
  ['untouched text is replaced', 'Bolus is in.', 'Bolus is in. HR 118.', 'Bolus is in. HR 118.'],
  [
    'typed text gains only the new words',
    'Bolus done.',
    'Bolus is in. HR 118.',
    'Bolus done.\nHR 118.',
  ],
  [
    'typed text is followed by a transcript that changed',
    'Bolus done.',
    'Bolus in, HR 118.',
    'Bolus done.\nBolus in, HR 118.',
  ],
])('%s', (description, text, transcript, expectedText) => {
  const changes = getTranscriptChanges(
    { ...FAILED_NOTE, text },
    { status: 'done', text: transcript },
  );
  expect(changes.text).toBe(expectedText);
});

test('a failed retry keeps the text so far', () => {
  expect(getTranscriptChanges(FAILED_NOTE, { status: 'failed', text: '' })).not.toHaveProperty(
    'text',
  );
});

test('a confirmed note whose text is extended becomes a draft', () => {
  const changes = getTranscriptChanges(
    { ...FAILED_NOTE, isDraft: false },
    { status: 'done', text: 'Bolus is in. HR 118.' },
  );
  expect(changes.isDraft).toBe(true);
});

test('a confirmed note whose text is unchanged stays confirmed', () => {
  const note = { ...FAILED_NOTE, isDraft: false };
  expect(getTranscriptChanges(note, { status: 'done', text: note.text }).isDraft).toBe(false);
});

test.each([
  ['Heart rate 11', 'Heart rate 118'],
  ['Temp 39.', 'Temp 39.2'],
  ['Denies', 'Denies chest pain'],
])('a transcript is not split after "%s"', (transcriptText, text) => {
  const note = { ...FAILED_NOTE, text: 'Typed.', transcriptText };
  expect(getTranscriptChanges(note, { status: 'done', text }).text).toBe(`Typed.\n${text}`);
});

test.each([
  ['failed', '[gap in transcript]. Still waiting on a bed.'],
  ['done', 'Bolus'],
])('a %s retry that lacks earlier words keeps them', (status, text) => {
  const note = { ...FAILED_NOTE, ...getTranscriptChanges(FAILED_NOTE, { status, text }) };
  expect(note.text).toBe(FAILED_NOTE.text);
});

test('a result for a deleted recording changes nothing', () => {
  const note = { ...FAILED_NOTE, audioUri: null };
  expect(getTranscriptChanges(note, { status: 'failed', text: '' })).toEqual({});
});
