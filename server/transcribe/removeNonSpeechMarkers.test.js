import assert from 'node:assert/strict';
import { test } from 'node:test';

import { removeNonSpeechMarkers } from './removeNonSpeechMarkers.js';

for (const [text, expectedText] of [
  [' [BLANK_AUDIO]\n', ''],
  ['[ Silence ].', ''],
  ['♪ (upbeat music) ♪', ''],
  ['<|nospeech|>', ''],
  ['BP 120 [beeping] over\n 80', 'BP 120 over 80'],
  ['*clears throat* HR 72[NOISE]18', 'HR 72 18'],
]) {
  test(`converts ${JSON.stringify(text)} to "${expectedText}"`, () => {
    assert.equal(removeNonSpeechMarkers(text), expectedText);
  });
}

for (const text of [
  'BP 120/80 (left arm)',
  'Gave [inaudible] mg',
  'Pain 7 (coughing)',
  'Pump beeping, settled with music',
]) {
  test(`leaves "${text}" unchanged`, () => {
    assert.equal(removeNonSpeechMarkers(text), text);
  });
}
