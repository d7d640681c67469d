export const SECTION_NAMES = ['situation', 'background', 'assessment', 'recommendation'];

function defineObject(properties) {
  return {
    type: 'object',
    properties,
    required: Object.keys(properties),
    additionalProperties: false,
  };
}

function defineObjectArray(properties) {
  return { type: 'array', items: defineObject(properties) };
}

// Each maximum is several times the app's own, because redaction can lengthen text.
const LABEL = { type: 'string', minLength: 1, maxLength: 200 };
const FIELD_TEXT = { type: 'string', maxLength: 1000 };
const NOTE_TEXT = { type: 'string', maxLength: 40_000 };
const TIME = { type: 'string', minLength: 1, maxLength: 64 };
const NULLABLE_TIME = { ...TIME, nullable: true };
const BOOLEAN = { type: 'boolean' };

export const SBAR_REQUEST_SCHEMA = defineObject({
  alias: LABEL,
  bed: LABEL,
  age: { type: 'integer', nullable: true, minimum: 0, maximum: 150 },
  tempUnit: { type: 'string', enum: ['C', 'F'] },
  currentTime: TIME,
  notes: defineObjectArray({ time: TIME, text: NOTE_TEXT, isUrgent: BOOLEAN }),
  vitals: defineObjectArray({
    time: TIME,
    readings: { type: 'array', items: FIELD_TEXT },
    isUrgent: BOOLEAN,
  }),
  medications: defineObjectArray({
    name: FIELD_TEXT,
    dose: FIELD_TEXT,
    route: FIELD_TEXT,
    frequency: FIELD_TEXT,
    status: { type: 'string', enum: ['active', 'held', 'stopped'] },
    lastGiven: NULLABLE_TIME,
    nextDue: NULLABLE_TIME,
  }),
  tasks: defineObjectArray({
    title: FIELD_TEXT,
    priority: { type: 'string', enum: ['urgent', 'pending'] },
    due: NULLABLE_TIME,
  }),
});

// Also sent to the model server. A large `maxLength` makes llama.cpp and Ollama respond with 500.
export const SECTIONS_SCHEMA = defineObject(
  Object.fromEntries(SECTION_NAMES.map((name) => [name, { type: 'string', minLength: 1 }])),
);
