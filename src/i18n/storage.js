export const storage = {
  recoveryTitle: 'Can’t open your records',
  failureReasons: {
    unreadable:
      'This phone couldn’t read them just now. Try again, or close Wardbrief and open it again.',
    corrupt: 'They appear to be damaged. Restarting your phone may help.',
    missingKey:
      'The key that unlocks them isn’t on this phone. This can happen after moving to a new phone.',
    migrationFailed: 'They couldn’t be updated for this version. Look for an update to Wardbrief.',
    newerVersion: 'A newer version of Wardbrief saved them. Update the app to open them.',
  },
  nothingErased: 'Nothing has been erased.',
  erase: 'Erase and start over',
  unsavedTitle: 'Your latest entries aren’t saved yet.',
  unsavedMessage: 'Keep Wardbrief open while it retries, and check this phone’s free storage.',
  shiftFull: 'This shift is full. End this shift and start a new one to add more.',
};
