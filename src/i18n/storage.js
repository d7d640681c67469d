export const storage = {
  recoveryTitle: 'Can’t open your records',
  recoveryMessage:
    'Nothing has been changed or erased. Try again, or close Wardbrief and open it again.',
};
