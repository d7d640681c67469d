export const settings = {
  title: 'Settings',
  general: 'General',
  temperature: 'Temperature',
  appearance: 'Appearance',
  appearances: { system: 'Same as phone', light: 'Light', dark: 'Dark' },
  thresholds: 'Critical thresholds',
  thresholdsSubtitle: 'What counts as urgent',
  thresholdsScope: 'These are fixed adult values. Your patient’s own call parameters come first.',
  urgentVitals: 'Vitals',
  fields: {
    systolic: 'Systolic blood pressure',
    diastolic: 'Diastolic blood pressure',
    heartRate: 'Heart rate',
    tempC: 'Temperature',
    spo2: 'SpO₂',
    respiratoryRate: 'Respiratory rate',
    pain: 'Pain',
  },
  limits: {
    low: { exclusive: 'below {{limit}}', inclusive: '{{limit}} or below' },
    high: { exclusive: 'above {{limit}}', inclusive: '{{limit}} or above' },
  },
  limitSeparator: ', or ',
  urgentNotes: 'Notes',
  urgentNotesExplanation:
    'A note is flagged when it tells of an emergency, such as a fall, chest pain, bleeding, a seizure, an unresponsive patient or a rapid response. “Denies chest pain” is not flagged.',
  urgentNotesLimit:
    'Wardbrief can miss unusual wording, so mark a note urgent yourself when it matters.',
  privacy: 'Privacy',
  privacySubtitle: 'What is sent for AI processing',
  deleteAll: 'Delete all data',
  deleteAllTitle: 'Delete all data?',
  deleteAllMessage:
    'Every shift, patient, note, recording, report and setting on this phone will be deleted. This can’t be undone.',
  deleteAllConfirm: 'Delete everything',
  version: 'Wardbrief {{version}}',
};
