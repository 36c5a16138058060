export const userData = {
  title: 'Your data',
  subtitle: 'On this phone until you upload it',
  percent: '{{percent}}%',
  export: {
    title: 'Export everything',
    subtitle: 'GPX files and a full backup',
    running: 'Exporting',
    fileName: 'Tarnway backup {{date}}',
    omittedSources_one: 'One custom map was left out, because its address holds a key.',
    omittedSources_other: '{{count}} custom maps were left out, because their addresses hold keys.',
  },
  restore: {
    title: 'Restore a backup',
    subtitle: 'From this or another phone',
    running: 'Restoring',
    confirmTitle: 'Restore a backup',
    confirmMessage:
      'Its activities, routes and waypoints are added to the ones you have, without duplicates. Its settings replace yours.',
    confirm: 'Choose file',
    done: 'Restored {{items}}',
    nothingNew: 'Settings restored. Everything else was already on this phone.',
    routeCount_one: '{{count}} route',
    routeCount_other: '{{count}} routes',
    waypointCount_one: '{{count}} waypoint',
    waypointCount_other: '{{count}} waypoints',
    failedTitle: 'Couldn’t restore',
  },
  wipe: {
    title: 'Delete all data',
    confirmTitle: 'Delete all data?',
    confirmMessage:
      'This erases your activities, routes, waypoints, offline maps, sensors, linked sites and settings from this phone. It also ends navigation and live sharing, and discards a recording in progress. This can’t be undone.',
    confirm: 'Delete everything',
    done: 'All data deleted',
  },
  errors: {
    notBackup: 'This file isn’t a Tarnway backup. Choose the zip that “Export everything” made.',
    damaged: 'This backup is damaged or incomplete. Nothing on this phone was changed.',
    newerVersion: 'This backup is from a newer version of Tarnway. Update the app and try again.',
    tooLarge: 'This backup is larger than Tarnway can handle. Nothing on this phone was changed.',
    changed: 'An activity or route changed during the export. Please export again.',
  },
} as const;
