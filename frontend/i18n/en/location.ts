export const location = {
  notification: { title: 'Tarnway is using your location', body: 'To record, guide or share with the screen off.' },
  signal: {
    good: 'GPS ready',
    weak: 'Weak GPS signal',
    searching: 'Looking for GPS',
    lost: 'No GPS signal',
    accuracy: 'Accurate to {{accuracy}}',
    accuracyAndElevation: 'Accurate to {{accuracy}} · Elevation {{elevation}}',
    hint: 'Open sky helps. You can start anyway.',
  },
  pill: {
    good: 'GPS ±{{accuracy}}',
    weak: 'Weak GPS',
    searching: 'Finding GPS',
    lost: 'No GPS',
    off: 'GPS off',
  },
  problems: {
    undetermined: {
      title: 'Use your location',
      summary: 'To show you on the map and record',
      message: 'Your phone asks next. Choose precise location.',
    },
    denied: {
      title: 'Location access is off',
      summary: 'Needed to record or navigate',
      message: 'Tarnway can’t record or guide you without it. Allow location in your phone’s settings.',
    },
    approximate: {
      title: 'Precise location is off',
      summary: 'Needed to draw your track',
      message: 'Tarnway only gets your rough area. Turn on precise location in your phone’s settings.',
    },
    servicesOff: {
      title: 'Location services are off',
      summary: 'Needed to find your position',
      message: 'Location is switched off for every app on this phone. Turn it on in your phone’s settings.',
    },
  },
  actions: { continue: 'Continue', allow: 'Allow' },
  benefits: {
    record: { title: 'Record your track', message: 'Also with the screen off and no signal' },
    guide: { title: 'Stay on the route', message: 'Hear an alert when you stray' },
    private: { title: 'Keep it to yourself', message: 'Only you decide what is shared' },
  },
  background: {
    title: 'Your track may have gaps',
    message: 'Background location is off, so your phone may stop the recording.',
    allow: 'Allow always',
    batteryHelp: 'Battery help',
  },
  batteryHelp: {
    title: 'Keep recording in your pocket',
    message: 'Android can close apps to save battery. Exempt Tarnway, so that it keeps running with the screen off.',
    steps: {
      open: { title: '1. Find Tarnway', message: 'Open the battery settings and show all apps' },
      exempt: { title: '2. Let it run', message: 'Choose “Unrestricted” or “Don’t optimize”' },
      vendor: {
        title: '3. Check sleeping apps',
        message: 'Some phones have a second list',
      },
    },
    action: 'Open battery settings',
  },
} as const;
