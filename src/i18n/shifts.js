export const shifts = {
  title: 'Shifts',
  emptyTitle: 'No shift yet',
  emptyMessage: 'Start a shift, add your patients and note things as they happen.',
  start: 'Start shift',
  label: 'Label (optional)',
  startTime: 'Start time',
  activeSince: 'Active · started {{time}} · {{duration}}',
  startsAt: 'Active · starts {{time}}',
  open: 'Open shift {{label}}, {{summary}}',
  patientsTile_one: 'Patient',
  patientsTile_other: 'Patients',
  urgentTile: 'Urgent',
};
