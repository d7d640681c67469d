import { FINDING_ADJECTIVES, STATEMENT_WORDS } from './lists.js';
import { createWordSet } from './vocabulary.js';

export const SUBJECTS = createWordSet('he she they i we pt patient');
const PRESENTATION_VERBS = createWordSet(`found c/o complains complained complaining endorses admits
  reports developed presents presented presenting`);
const ONSET_VERBS = createWordSet(
  'started began became woke sustained suffered resulting needed required helped relieved eased',
);
const MODIFIER_OPENERS = createWordSet(`after before when while post s/p during due following from
  since which who just only present - d/t r/t secondary related owing`);
const COMPLAINT_NOUNS = createWordSet('difficulty difficulties problem problems issues trouble');
// "no concern for bleeding" denies the event, and "no new orders for chest pain" does not.
const GROUNDS_NOUNS = createWordSet(`need indication indications concern concerns concerning
  suspicion suspicious evidence reason risk factors criteria`);
const HAS_PREFIXES = createWordSet('he she pt patient there it ever');
const ACTUAL_EVENT_WORDS = createWordSet(`now after following post ongoing found c/o complains
  complained complaining says states developed started began became suddenly interrupted stopped
  paused deferred`);
const FINITE_VERBS = createWordSet('is was has had');
const EMBEDDING_WORDS = createWordSet('says states reports thinks feels like that and or when if');
const MAIN_VERBS =
  createWordSet(`is was has had having says states reported started began noted sustained suffered experienced
  experiencing went became attempted comes came here brought`);
const PATIENT_REFERENCES = createWordSet('pt patient him when c/o baby');

function isStatementWord({ text }) {
  return STATEMENT_WORDS.has(text) || FINDING_ADJECTIVES.has(text);
}

function startsCoordinatedStatement(tokens, index) {
  const token = tokens[index];
  return tokens[index - 1].text === 'and' && (isStatementWord(token) || token.text === 'the');
}

function endsNegation(tokens, index, cueTag) {
  const [previousText, text] = [tokens[index - 1].text, tokens[index].text];
  if (text === 'with') return !COMPLAINT_NOUNS.has(previousText);
  if (text === 'for' || text === 'regarding') return !GROUNDS_NOUNS.has(previousText);
  if (text === 'has') return !HAS_PREFIXES.has(previousText);
  if (previousText === 'any' || previousText === 'think') return false;
  return (
    [SUBJECTS, PRESENTATION_VERBS, ONSET_VERBS, MODIFIER_OPENERS].some((set) => set.has(text)) ||
    (cueTag === 'present' && tokens[index + 1]?.text !== 'or')
  );
}

// "monitor for" governs a noun phrase, so any verb ends it. After "explained", a verb with a
// subject reports a fact, unless it states when to act: "taught to call when he has chest pain".
function endsHypothetical(scope, tokens, index) {
  const { text } = tokens[index];
  if (ACTUAL_EVENT_WORDS.has(text) || startsCoordinatedStatement(tokens, index)) return true;
  if (!FINITE_VERBS.has(text)) return false;
  if (tokens[scope.end - 1].text === 'for') return true;
  return SUBJECTS.has(tokens[index - 1].text) && tokens[index - 2].text !== 'when';
}

// A second subject starts the main clause: "if he climbs stairs he gets chest pain".
function endsCondition(scope, tokens, index) {
  const { text } = tokens[index];
  const repeatsSubject = index > scope.end && SUBJECTS.has(text) && text === tokens[scope.end].text;
  return repeatsSubject && !EMBEDDING_WORDS.has(tokens[index - 1].text);
}

function endsHistory(tokens, index, cueTag) {
  if (cueTag === 'present') return true;
  const isVerb = [PRESENTATION_VERBS, MAIN_VERBS].some((verbs) => verbs.has(tokens[index].text));
  return isVerb && tokens[index - 1].text !== 'of';
}

// A pronoun may be the patient, unless it gives the person's reason: "wife is away as she fell".
function endsOtherPerson(scope, tokens, index) {
  const { text } = tokens[index];
  if (text !== 'he' && text !== 'she') return index >= scope.end && PATIENT_REFERENCES.has(text);
  return index > scope.end && tokens[index - 1].text !== 'as';
}

/** True when `scope` does not govern token `index`. `cueTag` is that of a cue that starts there. */
export function isScopeEnd(scope, tokens, index, cueTag) {
  if (index >= scope.limit || cueTag === 'exception') return true;
  if (scope.tag === 'conditional') return endsCondition(scope, tokens, index);
  if (scope.tag === 'otherPerson') return endsOtherPerson(scope, tokens, index);
  if (index < scope.end) return false;
  if (tokens[index].followsPause && isStatementWord(tokens[index])) return true;
  if (scope.tag === 'hypothetical') return endsHypothetical(scope, tokens, index);
  // The word after a cue belongs to it: "no new bleeding", "denies that she fell".
  const previousText = tokens[index - 1].text;
  if (index === scope.end || previousText === 'that' || previousText === 'or') return false;
  if (startsCoordinatedStatement(tokens, index)) return true;
  if (scope.tag.startsWith('history')) return endsHistory(tokens, index, cueTag);
  return endsNegation(tokens, index, cueTag);
}
