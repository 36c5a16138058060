export const about = {
  title: 'About',
  version: 'Version {{version}}',
  tagline: 'Record tracks and follow routes, with or without signal.',
  privacy: {
    title: 'What leaves your phone',
    subtitle: 'No account, no analytics, no cloud backup',
    tiles: {
      title: 'Map areas',
      subtitle: 'The map’s provider sees your IP address and the areas you view or download.',
    },
    mapEngine: {
      title: 'The map engine',
      subtitle: 'Your phone’s own map component, from Google or Apple, draws the map and may contact its maker.',
    },
    liveShare: {
      title: 'Live share',
      subtitle: 'Your position, while you share it. The server keeps only the latest, and erases it when sharing ends.',
    },
    search: {
      title: 'Route search',
      subtitle: 'The text you type and the place you pick. Your own position only if you tap Near me.',
    },
    uploads: {
      title: 'Uploads and exports',
      subtitle: 'An activity or file, only when you tap Upload, Export or Share.',
    },
  },
  credits: {
    title: 'Credits',
    subtitle: 'Open data makes Tarnway possible',
    maps: 'Maps and elevation',
    routes: {
      title: 'Routes and summits',
      subtitle: '© OpenStreetMap contributors (ODbL). Elevation: SRTM, NASA and USGS',
    },
    places: { title: 'Place names', subtitle: 'GeoNames (CC BY 4.0)' },
    models: {
      title: 'Sea level and magnetic north',
      subtitle: 'EGM96, NGA and NASA. World Magnetic Model, NOAA and BGS',
    },
    design: {
      title: 'Type, icons and 3D',
      subtitle: 'IBM Plex Sans (SIL Open Font License). Ionicons (MIT). MapLibre GL JS (BSD)',
    },
  },
} as const;
