import { createVocabulary, createWordSet, hasWord, listPhrasesAt } from '../text/vocabulary.js';
import { SIDE } from './wordClasses.js';

const MAX_PREFIX_LENGTH = 4;
const LATER_DAY = 'day 2|3|4|5|6|7|8|9|10';
const WORKUP = 'workup|w/u|eval|evaluation';

// Each phrase applies only to its own reason: "NSTEMI day 3" is a diagnosis, "bleeding day 3" is not.
const ROUTINE_PHRASES = createVocabulary({
  'Stroke signs': `residual|baseline|longstanding ${SIDE}? sided?, is at? baseline, at baseline,
    unchanged, is|remains unchanged, as before, from an|his|her? old|previous|prior`,
  'Heart attack': `stemi|nstemi ${LATER_DAY}, post|s/p stemi|nstemi`,
  'Cardiac arrest': `s/p|post cardiac arrest ${LATER_DAY}, remains|still|is for cpr,
    for cpr and|comma full`,
  'Rapid response': 'for met calls, for cpr or|and met calls',
  Overdose: `overdose ${LATER_DAY}`,
  Deterioration: 'as expected',
  'Stoma or flap ischemia': 'skin tear flap',
  Shock: 'shock has? resolved',
  Bleeding: `bleed ${WORKUP}, here for upper|lower? gi bleed, bleeding is? wnl,
    bleeding is? within normal`,
  Seizure: `seizure ${WORKUP}`,
  Collapse: `syncope ${WORKUP}, here for syncope`,
  Fall: `s/p|post fall at home, s/p|post fall ${LATER_DAY}, in with recurrent? falls,
    here for recurrent? falls`,
  'Adrenaline given': 'lidocaine|lignocaine|lido|bupivacaine with epi|epinephrine|adrenaline',
});
const CHANGE_WORDS =
  createWordSet(`new newly now tonight sudden suddenly worse worsening worsened more
  increased increasing again another recurred started initiated stat urgent urgently`);

/**
 * True when a phrase that overlaps or adjoins the event's span makes it a known diagnosis, a
 * baseline deficit or routine care. Always false when any token of the note reports a change.
 */
export function isRoutineMention(tokens, { tag, start, end }) {
  const lastIndex = Math.min(end, tokens.length - 1);
  for (let index = Math.max(0, start - MAX_PREFIX_LENGTH); index <= lastIndex; index += 1) {
    const phrases = listPhrasesAt(ROUTINE_PHRASES, tokens, index);
    if (phrases.some((phrase) => phrase.tag === tag && phrase.end >= start)) {
      return !hasWord(tokens, CHANGE_WORDS);
    }
  }
  return false;
}
