export const map = {
  search: 'Search places and routes',
  layers: 'Layers',
  tools: 'Tools',
  liveShare: 'Live share',
  terrain: '3D view',
  recenter: 'Center on my position',
  enableCourseUp: 'Turn the map with my direction',
  enableNorthUp: 'Keep north up',
  position: 'Your position',
  stalePosition: 'Your last known position',
  scale: 'Scale: {{length}}',
  offline: 'Offline',
  unavailable: {
    title: 'No map in this build',
    message: 'It has no Android map key. Recording and route alerts still work.',
  },
} as const;
