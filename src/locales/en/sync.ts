export const sync = {
  offline: 'Offline',
  waiting_one: '{{count}} change waiting',
  waiting_other: '{{count}} changes waiting',
  rowWaiting: 'Waiting to sync',
  syncNow: 'Syncs now',
  dismiss: 'Dismiss',
};
