export const privacy = {
  welcomeTitle: 'Your shift, ready\nto hand off',
  welcomeMessage: 'Note it as it happens. Wardbrief drafts the SBAR for you to check.',
  getStarted: 'Get started',
  lockedTitle: 'Wardbrief is locked',
  lockedMessage: 'Everything is as you left it.',
  unlock: 'Unlock',
  unlockPrompt: 'Unlock Wardbrief',
  title: 'Privacy notice',
  sent: 'What leaves this phone',
  kept: 'What stays',
  points: {
    reports: {
      title: 'When you generate a report',
      message:
        'That patient’s bed, alias and age, and this shift’s notes, vitals, meds and open tasks, go to an AI service. An offline draft sends nothing.',
    },
    dictation: {
      title: 'When you dictate',
      message:
        'Your audio goes to a speech-to-text service exactly as you said it, names included. It is deleted from this phone once it is transcribed.',
    },
    redaction: {
      title: 'Names can’t always be removed',
      message:
        'Before notes are sent, Wardbrief takes out the birth dates, record numbers and contact details it recognises, and names after a cue such as “Mrs” or “daughter”. A name with no cue is sent as you wrote it.',
    },
    service: {
      title: 'Where it goes',
      message:
        'Only to Wardbrief’s server, which stores none of it and passes it to the AI services that its operator chose.',
    },
    neverSent: {
      title: 'Patient details',
      message:
        'The sex, diagnosis, allergies, code status, admit date and history fields are never sent. This phone adds them to the report.',
    },
    sharing: {
      title: 'Until you copy or share',
      message:
        'A report that you copy or share is then held by the clipboard or the app you choose. Follow your hospital’s policy.',
    },
    onPhone: {
      title: 'Records stay on this phone',
      message: 'They are encrypted. No account, no tracking, and we collect nothing.',
    },
    ai: {
      title: 'Reports and dictation use AI',
      message:
        'To build a report, notes, vitals, meds, open tasks, bed, alias and age go to an AI service. Dictation sends your audio. No other data leaves this phone.',
    },
    initials: {
      title: 'Use initials, not names',
      message:
        'A name can’t be removed from audio, or from a note unless it follows a cue like “Mrs”. Leave names out, and follow your hospital’s policy.',
    },
  },
};
