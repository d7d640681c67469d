import { minutesInHour } from 'date-fns/constants';

import { getTokensBefore } from '../text/clauses.js';
import { createVocabulary, createWordSet, findPhrases } from '../text/vocabulary.js';

const MIN_VOLUME_ML = 100;
const MIN_RATE_ML_PER_HOUR = 200;
const MAX_VOLUME_DISTANCE = 4;
const VOLUME_UNITS = createWordSet('ml mls cc');
const TIMED_OUTPUTS = createVocabulary({
  Bleeding: `sanguineous|sanguinous|bloody output|drainage|fluid|out? in|over|within the|an?
    last|past? #? h|hr|hrs|hour|hours|min|mins|minutes`,
});

function getVolumeMl(tokens, { start }) {
  const precedingTokens = getTokensBefore(tokens, start, MAX_VOLUME_DISTANCE);
  const unitIndex = precedingTokens.findIndex(({ text }) => VOLUME_UNITS.has(text));
  return precedingTokens[unitIndex - 1]?.value ?? 0;
}

function getDurationHours(tokens, { end }) {
  const count = tokens[end - 2].value ?? 1;
  return tokens[end - 1].text.startsWith('min') ? count / minutesInHour : count;
}

/** Returns `{ tag, start, end }` for each bloody output at a critical rate: "300 ml bloody in 1 hr". */
export function findRapidBloodLoss(tokens) {
  return findPhrases(TIMED_OUTPUTS, tokens).filter((output) => {
    const volumeMl = getVolumeMl(tokens, output);
    return (
      volumeMl >= MIN_VOLUME_ML &&
      volumeMl / getDurationHours(tokens, output) >= MIN_RATE_ML_PER_HOUR
    );
  });
}
