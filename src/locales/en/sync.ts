export const sync = {
  offline: 'Offline',
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  rowWaiting: 'Waiting to sync',
  syncNow: 'Syncs now',
  dismiss: 'Dismiss',
  dropped: {
    createPatient: 'This new patient was not saved. {{reason}}',
    updatePatient: 'Your edit was not saved. {{reason}}',
    deletePatient: 'This patient was not deleted. {{reason}}',
    saveSession: 'A session was not saved. {{reason}}',
    deleteSession: 'A session was not deleted. {{reason}}',
    updateAccount: 'A change to your account was not saved. {{reason}}',
    unreadable: 'A draft or an unsynced change on this device is damaged and could not be opened.',
  },
};
