export const terrain = {
  title: '3D view',
  viewLabel: 'Terrain in 3D',
  hint: 'Drag to move, twist to turn',
  loading: 'Building the terrain…',
  orbitLeft: 'Orbit left',
  orbitRight: 'Orbit right',
  tilt: 'Change tilt',
  reset: 'Reset view',
  startFlight: 'Fly along',
  stopFlight: 'Stop flight',
  flightProgress: 'Flight progress',
  offline: 'Offline',
  problems: {
    offline: {
      title: 'No terrain for this area',
      message: 'Connect to the internet, or download a featured map of the area first. It includes the 3D terrain.',
    },
    elevation: { title: 'Couldn’t load the terrain', message: 'Check your connection and try again.' },
    webgl: {
      title: 'This phone can’t show 3D',
      message: 'Its 3D graphics are off or out of date. A system update may help. The flat map still works.',
    },
    crash: { title: 'The 3D view stopped', message: 'The phone may be low on memory. Close other apps and try again.' },
    missing: { title: 'Nothing to show', message: 'This route or activity has no line, or it has been deleted.' },
  },
  goBack: 'Go back',
} as const;
