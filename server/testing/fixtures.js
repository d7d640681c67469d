export const SECTIONS = {
  situation: 'Hypotensive and febrile since 03:10.',
  background: 'Rigors overnight. The resident was paged.',
  assessment: 'Blood pressure is falling.',
  recommendation: 'Call rapid response if systolic stays under 90.',
};

export const TRANSCRIPTION = { text: 'Blood pressure is 120 over 80.' };

export function createNotes(noteCount) {
  return Array.from({ length: noteCount }, () => ({
    time: '03:10',
    text: 'Rigors and guarding, drain cloudy, about 60 mL. Resident paged and coming to the bedside. If systolic stays <90 call rapid response.',
    isUrgent: true,
  }));
}

export function createSbarRequest(overrides) {
  return {
    alias: 'J.D.',
    bed: '4B',
    age: 71,
    tempUnit: 'C',
    currentTime: '06:45',
    notes: createNotes(1),
    vitals: [{ time: '03:10', readings: ['BP 86/50', 'Temp 39.3 °C'], isUrgent: true }],
    medications: [
      {
        name: 'Cefepime',
        dose: '2 g',
        route: 'IV',
        frequency: '',
        status: 'active',
        lastGiven: 'yesterday 23:50',
        nextDue: null,
      },
    ],
    tasks: [{ title: 'Repeat lactate', priority: 'urgent', due: null }],
    ...overrides,
  };
}

/** Returns the body of a 200 response from an OpenAI-compatible chat endpoint. */
export function createChatCompletion({
  content = JSON.stringify(SECTIONS),
  finishReason = 'stop',
  refusal,
  usage,
} = {}) {
  return {
    id: 'chatcmpl-1',
    object: 'chat.completion',
    model: 'test-model',
    choices: [
      { index: 0, finish_reason: finishReason, message: { role: 'assistant', content, refusal } },
    ],
    usage,
  };
}
