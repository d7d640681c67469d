import { getTokensBefore } from '../../text/clauses.js';
import { createWordSet } from '../../text/vocabulary.js';

/** Words that directly introduce a value: "sitting at 94". */
export const INTRODUCERS = createWordSet(`is was are were at of to about around approximately approx
  roughly like a an now currently reads reading read shows showing showed measured measuring
  rated rates as only still just from : = @ ~ →`);

/** Words that announce another measurement of the same measure. */
export const REPEAT_WORDS = createWordSet(`repeat repeated rpt recheck rechecked retake retaken
  retook reassessed reassessment manual manually standing lying sitting supine →`);

/** Words that relate a value to the previous one. */
export const SEQUENCE_WORDS =
  createWordSet(`now today then was were from to earlier previously initially
  later currently after post before arm again apical with on when`);

/** Words that replace the previous value with the next. */
export const CORRECTION_WORDS = createWordSet(
  'sorry mean meant correction actually rather scratch make no wait oops',
);

/** Words that introduce a pain score. */
export const RATING_WORDS = createWordSet(
  'rates rated rating rate c/o reports states says scores scoring',
);

const DESCRIPTORS = createWordSet(`has have had been be being it that this which the his her their
  your my he she they pt patient i we got and in by via per for ( ) [ ] - er oh okay ok well you know
  here there let me see say says said think maybe also back up down out off over all right left r l
  bit little slightly quite very pretty really somewhat mildly significantly fairly
  high low higher lower elevated raised soft stable steady normal good fine better worse side
  counting counted clocking i'm i've i'd you're they're we're we've seeing getting bounding even unlabored unlaboured nonlabored concerning great nice looks looking above below under less more greater than least almost nearly < > ≤ ≥
  regular irregular irreg reg weak thready strong fast slow rapid shallow labored laboured
  remains remained remaining stays staying holding running hovering maintained maintaining sits
  dropped dropping drops dipped dipping dips fell falling rose rising climbed climbing jumped crept
  came come comes coming went gone going goes improved improving increased decreased reduced
  changed declined worsened slid slipped drifted plummeted plunged tanked crashed sank shot soared
  surged risen fallen slowed lowered
  settled recovered eased trending ranging ranges ranged between mid upper reached hit spiked
  taken checked check recorded noted reported reports states rating level value score rate
  today tonight overnight morning afternoon evening am pm time last latest current first second
  oral orally axillary axilla rectal temporal core ear radial cuff monitor tele leg
  rest resting walking ambulating exertion movement moving activity asleep sleeping awake
  triage or ra room air vs vitals obs observations signs vital`);

export function isConnector({ text }) {
  return (
    INTRODUCERS.has(text) ||
    DESCRIPTORS.has(text) ||
    REPEAT_WORDS.has(text) ||
    SEQUENCE_WORDS.has(text) ||
    CORRECTION_WORDS.has(text)
  );
}

/** Returns the unbroken run of connectors that ends `tokens`. */
export function getTrailingConnectors(tokens) {
  return getTokensBefore(tokens, tokens.length, tokens.length, (token) => !isConnector(token));
}
