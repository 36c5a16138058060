export const tools = {
  title: 'Tools',
  descriptions: {
    dashboard: 'Big live numbers, arranged your way',
    compass: 'Your heading, and the way to a waypoint',
    horizon: 'Pitch and roll from the motion sensor',
    gisTool: 'Distances, bearings and coordinates',
  },
  position: {
    title: 'Your position',
    lastKnownTitle: 'Last known position',
    age: '{{timeSpan}} ago',
    elevation: 'Elevation {{elevation}}',
    waiting: 'Waiting for GPS. It works best under open sky.',
    locationOff: 'Allow location to see and copy your coordinates.',
  },
  locationOff: {
    title: 'Location is off',
    message: 'Values that need GPS stay empty until you allow it.',
    action: 'Allow location',
  },
} as const;
