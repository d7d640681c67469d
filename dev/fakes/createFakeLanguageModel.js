import groupBy from 'lodash/groupBy.js';
import upperFirst from 'lodash/upperFirst.js';

const STAND_IN_NOTICE = '(Stand-in text for development, not written by an AI model.)';
const EMPTY_SECTION = 'Nothing to add from the notes.';
const MAX_SENTENCE_COUNT = 3;
const MAX_TREND_COUNT = 3;

const PLAN_PATTERN =
  /\b(if|plan|awaiting|pending|recheck|rpt|needs|until|watch for|follow up|d\/c)\b/i;
const EVENT_PATTERN =
  /\b(given|gave|started|held|stopped|refused|weaned|paged|called|aware|ordered|correction)\b/i;
const VITALS_PATTERN = /\b(VS|BP|HR|temp|sats)\b\D{1,5}\d|^pain [\d/]+$/i;
const RECHECK_RESULT_PATTERN = /^(recheck|rpt) (?!at|in|by)[a-z]+ \d{1,3}(\.\d)?$/i;
// Dictation has no punctuation, so an "if ... call" plan also starts a sentence.
const SENTENCE_BOUNDARY_PATTERN = /(?<!\b(?:Dr|Mrs?|Ms))[.!](?:\s+|$)|\n|\s(?=if\s[^.,]*\bcall\b)/;

function splitSentences(text) {
  return text
    .split(SENTENCE_BOUNDARY_PATTERN)
    .map((sentence) => sentence.trim())
    .filter(Boolean);
}

/** Returns whether a later note, such as "correction: 18 not 28", retracts a number in `text`. */
function isCorrected(text, laterNotes) {
  const numbers = text.match(/\d+(\.\d+)?/g) ?? [];
  return laterNotes.some((note) =>
    numbers.includes(/\bcorrection\b.*\bnot (\d+(\.\d+)?)/i.exec(note.text)?.[1]),
  );
}

function listSentences({ notes, vitals }) {
  // The app also quotes a note whose vitals are urgent.
  const urgentTimes = new Set(vitals.filter(({ isUrgent }) => isUrgent).map(({ time }) => time));
  return notes.flatMap((note, noteIndex) =>
    splitSentences(note.text)
      .filter((text) => !isCorrected(text, notes.slice(noteIndex + 1)))
      .map((text) => ({
        time: note.time,
        text,
        isUrgent: note.isUrgent || urgentTimes.has(note.time),
      })),
  );
}

function classifySentence({ text, isUrgent }) {
  if (isUrgent) return 'addedByApp';
  if (RECHECK_RESULT_PATTERN.test(text)) return 'findings';
  if (PLAN_PATTERN.test(text)) return 'plans';
  if (EVENT_PATTERN.test(text)) return 'events';
  return VITALS_PATTERN.test(text) ? 'addedByApp' : 'findings';
}

function formatLatestSentences(sentences) {
  return Object.entries(groupBy(sentences.slice(-MAX_SENTENCE_COUNT), 'time'))
    .map(
      ([time, group]) => `${upperFirst(group.map(({ text }) => text).join('; '))} (noted ${time}).`,
    )
    .join(' ');
}

function formatTrends(vitals) {
  const readings = vitals.flatMap((entry) => entry.readings);
  return Object.entries(groupBy(readings, (reading) => reading.split(' ')[0]))
    .map(([label, series]) => [label, series.map((reading) => reading.slice(label.length + 1))])
    .filter(([, values]) => values[0] !== values.at(-1))
    .slice(0, MAX_TREND_COUNT)
    .map(([label, values]) => `${label} went from ${values[0]} to ${values.at(-1)}.`)
    .join(' ');
}

function buildSituation({ notes, vitals }) {
  const urgentEntry = vitals.findLast(({ isUrgent }) => isUrgent);
  if (urgentEntry) return `Vitals were in the critical range at ${urgentEntry.time}.`;
  const urgentNote = notes.find(({ isUrgent }) => isUrgent);
  if (urgentNote) return `The patient had an urgent event, noted ${urgentNote.time}.`;
  return 'No notes or vitals were flagged as urgent this shift.';
}

function buildSections(record) {
  const {
    events = [],
    findings = [],
    plans = [],
  } = groupBy(listSentences(record), classifySentence);
  const latestFindings = findings.filter(({ time }) => time === findings.at(-1).time);
  const assessment = `${formatTrends(record.vitals)} ${formatLatestSentences(latestFindings)}`;
  const defaultPlan = record.tasks.length > 0 ? 'Continue with the open tasks.' : EMPTY_SECTION;
  return {
    situation: `${buildSituation(record)} ${STAND_IN_NOTICE}`,
    background: formatLatestSentences(events) || EMPTY_SECTION,
    assessment: assessment.trim() || EMPTY_SECTION,
    recommendation: formatLatestSentences(plans) || defaultPlan,
  };
}

/** Stands in for the server's `createLanguageModel`, building sections from the prompt's record. */
export function createFakeLanguageModel() {
  async function createCompletion({ messages }) {
    const record = JSON.parse(messages.at(-1).content);
    return {
      content: JSON.stringify(buildSections(record)),
      finishReason: 'stop',
      isRefusal: false,
      usage: { promptTokenCount: 0, cachedTokenCount: 0, outputTokenCount: 0 },
    };
  }

  return { createCompletion };
}
