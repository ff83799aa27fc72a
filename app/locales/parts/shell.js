export default {
  action: {
    menu: 'Menu',
    back: 'Back',
    close: 'Close',
    cancel: 'Cancel',
    retry: 'Retry',
    save: 'Save',
  },
  unit: {
    miles: '{{value}} mi',
    metres: '{{value}} m',
    kilobytes: '{{value}} KB',
    megabytes: '{{value}} MB',
  },
  error: {
    noConnection: 'No connection. Try again when you have signal.',
    backend: 'The backend had a problem. Try again in a moment.',
    unexpected: 'Something went wrong. Try again.',
  },
  offline: {
    title: 'Offline',
    lastSync: 'last sync {{time}}',
    neverSynced: 'not synced yet',
    waiting: '{{count}} waiting to upload',
  },
  drawer: { Jobs: 'Jobs', Route: 'Route', Offers: 'Offers', Settings: 'Settings' },
};
