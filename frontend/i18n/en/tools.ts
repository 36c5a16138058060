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
    elevation: 'Elevation {{elevation}}',
    waiting: 'Waiting for GPS. It works best under open sky.',
  },
  locationOff: {
    title: 'Location is off',
    message: 'Allow it to see your position, speed and distances.',
    action: 'Allow location',
  },
} as const;
