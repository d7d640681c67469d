const STAND_IN_NOTICE = '(Stand-in text for development, not written by an AI model.)';
const MAX_QUOTED_NOTE_COUNT = 3;
const PLAN_PATTERN = /\b(if|plan|awaiting|waiting|pending|recheck|monitor|watch|follow up)\b/i;

function quoteLatestNotes(notes) {
  return notes
    .slice(-MAX_QUOTED_NOTE_COUNT)
    .map(({ time, text }) => `Noted ${time}: ${text.trim()}`)
    .map((sentence) => (/[.!?]$/.test(sentence) ? sentence : `${sentence}.`))
    .join(' ');
}

function buildSituation({ notes, vitals }) {
  const summary = [...notes, ...vitals].some((entry) => entry.isUrgent)
    ? 'The patient had urgent findings this shift.'
    : 'No notes or vitals were flagged this shift.';
  return `${summary} ${STAND_IN_NOTICE}`;
}

function getMeasureLabel(reading) {
  return reading.split(' ')[0];
}

/** Gives the first readings that were later repeated; the app lists the latest ones itself. */
function buildAssessment({ vitals }) {
  if (vitals.length === 0) {
    return 'No vitals were recorded this shift.';
  }
  const [firstEntry, ...laterEntries] = vitals;
  const repeatedLabels = laterEntries.flatMap((entry) => entry.readings.map(getMeasureLabel));
  const baselineReadings = firstEntry.readings.filter((reading) =>
    repeatedLabels.includes(getMeasureLabel(reading)),
  );
  if (firstEntry.isUrgent || baselineReadings.length === 0) {
    return `Vitals are on record from ${firstEntry.time}.`;
  }
  return `For comparison, the first vitals (${firstEntry.time}) were ${baselineReadings.join(', ')}.`;
}

function buildSections(record) {
  // The app quotes urgent notes itself.
  const routineNotes = record.notes.filter((note) => !note.isUrgent);
  const planNotes = routineNotes.filter((note) => PLAN_PATTERN.test(note.text));
  const eventNotes = routineNotes.filter((note) => !PLAN_PATTERN.test(note.text));
  return {
    situation: buildSituation(record),
    background: quoteLatestNotes(eventNotes) || 'No other events were noted this shift.',
    assessment: buildAssessment(record),
    recommendation: quoteLatestNotes(planNotes) || 'No further plan was noted this shift.',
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
