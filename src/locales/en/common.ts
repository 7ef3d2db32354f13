export const common = {
  back: 'Back',
  close: 'Close',
  cancel: 'Cancel',
  done: 'Done',
  save: 'Save',
  delete: 'Delete',
  retry: 'Try again',
  openSettings: 'Open Settings',
  loading: 'Loading',
  chooseDate: 'Choose a date',
  clearDate: 'Clear the date',
  recordsReminder:
    'The law may require you to keep clinical records. Semblante is not the official record.',
  discard: {
    title: 'Discard your changes?',
    message: 'What you entered has not been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
};
