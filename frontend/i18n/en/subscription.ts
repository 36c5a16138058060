export const subscription = {
  title: 'Featured maps',
  tagline: 'See the mountain before you climb it',
  benefits: {
    maps: { title: 'National and aerial maps', subtitle: 'France, Spain, Austria and the US' },
    terrain: { title: '3D view', subtitle: 'Fly over ridges and valleys' },
    offline: { title: 'Offline navigation', subtitle: 'Take it all where signal ends' },
  },
  periods: {
    month: { name: 'Monthly', terms: 'Renews monthly. Cancel any time.', unit: '/ month' },
    year: { name: 'Yearly', terms: 'Renews yearly. Cancel any time.', unit: '/ year' },
  },
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  notNow: 'Not now',
  waitingForStore: 'Waiting for the store…',
  success: { purchase: 'Featured maps unlocked', restore: 'Subscription restored' },
  failures: {
    purchase: 'The purchase didn’t go through',
    restore: 'Couldn’t restore your purchase',
    nothingToRestore: 'Nothing to restore',
  },
  nothingToRestoreMessage: 'This store account has no active subscription.',
  unavailable: {
    title: 'Subscriptions are not available in this build',
    message: 'Recording, routes and the free maps all work without one.',
  },
  productsError: { title: 'Couldn’t load the price', message: 'Check your connection and try again.' },
  card: {
    subtitle: 'National, aerial and 3D',
    active: 'Active',
    inactive: 'Not subscribed',
  },
  lapse: {
    title: 'Your subscription has ended',
    message: 'Showing a free map. Featured downloads are kept, locked.',
    renew: 'Renew',
  },
} as const;
