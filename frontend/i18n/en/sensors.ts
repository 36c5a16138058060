export const sensors = {
  title: 'Sensors',
  unnamed: 'Unnamed sensor',
  types: { hr: 'Heart rate', cadenceSpeed: 'Speed and cadence', power: 'Power' },
  statuses: {
    disconnected: 'Not connected',
    connecting: 'Connecting',
    connected: 'Connected',
    reconnecting: 'Reconnecting',
  },
  battery: '{{percent}}%',
  lowBattery: '{{percent}}% · Low',
  connectedCount_one: '{{count}} sensor',
  connectedCount_other: '{{count}} sensors',
  pair: 'Pair',
  pairSensor: 'Pair {{name}}',
  forget: 'Forget',
  forgetSensor: 'Forget {{name}}',
  forgotten: '{{name}} forgotten',
  startScan: 'Scan for sensors',
  stopScan: 'Stop scanning',
  strongSignal: '{{type}} · Strong signal',
  weakSignal: '{{type}} · Weak signal',
  empty: {
    title: 'No sensors paired',
    message:
      'Add a Bluetooth heart rate strap, a speed or cadence sensor, or a power meter. They connect when you record.',
  },
  scan: {
    scanning: { title: 'Looking for sensors', subtitle: 'Wear or spin a sensor to wake it' },
    found: { title: 'Nearby sensors', subtitle: 'Pair the ones that are yours' },
    nothingFound: {
      title: 'No new sensors found',
      subtitle: 'Wear or spin the sensor to wake it, and close other apps that use it. Then scan again.',
    },
    failed: { title: 'Couldn’t scan', subtitle: 'Check that Bluetooth and Location are on, then scan again.' },
  },
  bluetooth: {
    off: {
      title: 'Bluetooth is off',
      message: 'Turn it on in your phone’s quick settings. It also works in airplane mode.',
    },
    denied: {
      title: 'Bluetooth isn’t allowed',
      android: 'Open settings, choose Permissions, and allow Nearby devices and precise Location.',
      ios: 'Open settings and switch on Bluetooth for Tarnway.',
    },
    unsupported: {
      title: 'Sensors aren’t supported',
      message: 'This phone has no Bluetooth Low Energy. You can still record tracks with GPS.',
    },
  },
  wheel: {
    title: 'Wheel size',
    description: 'A speed sensor counts wheel turns. Choose the size printed on your tire, or enter its circumference.',
    circumference: 'Circumference in mm',
    millimeters: '{{value}} mm',
    outOfRange: 'Enter a whole number from {{minimum}} to {{maximum}}.',
  },
} as const;
