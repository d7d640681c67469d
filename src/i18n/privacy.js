export const privacy = {
  welcomeTitle: 'Your shift, ready\nto hand off',
  welcomeMessage: 'Note it as it happens. Wardbrief drafts the SBAR for you to check.',
  getStarted: 'Get started',
  points: {
    onPhone: {
      title: 'Records stay on this phone',
      message: 'No account and no tracking. We collect nothing.',
    },
    ai: {
      title: 'Reports and dictation use AI',
      message:
        'To build a report, notes, vitals, meds, open tasks, bed, alias and age go to an AI service. Dictation sends your audio. No other data leaves this phone.',
    },
    initials: {
      title: 'Use initials, not names',
      message: 'Leave names and birth dates out of notes, and follow your hospital’s policy.',
    },
  },
};
