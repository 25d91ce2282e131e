export const record = {
  vehicle: 'Vehicle',
  liveMap: 'Live map of this drive',
  start: 'Start',
  pause: 'Pause',
  resume: 'Resume',
  stop: 'Stop',
  finish: 'Save route',
  distance: 'Distance',
  duration: 'Duration',
  speed: 'Speed',
  status: { ready: 'Ready', recording: 'Recording', paused: 'Paused', stopped: 'Not saved yet' },
  signal: { searching: 'Finding GPS', good: 'Good GPS', weak: 'Weak GPS', lost: 'No GPS signal' },
  readyHint: 'Recording goes on with the screen off.',
  notification: { title: 'Recording your drive', body: 'Open Odomark to pause or stop.' },
  noVehicle: {
    title: 'Add a vehicle first',
    message: 'Each drive is recorded for one of your vehicles, or one that is shared with you.',
    action: 'Add vehicle',
  },
  permission: {
    allow: 'Allow location',
    unasked: {
      title: 'Odomark needs your location',
      message:
        'Odomark uses your location to record a drive between Start and Stop, also when the app is closed or the screen is off. When asked, allow precise location all the time.',
    },
    denied: {
      title: 'Location access is off',
      message:
        'Odomark cannot record a drive without your location. In Settings, allow it all the time, so that recording goes on with the screen off.',
    },
    foregroundOnly: {
      title: 'Allow location all the time',
      message:
        'Odomark may use your location only while it is open, so a drive would end when the screen turns off. In Settings, allow it all the time.',
    },
    approximate: {
      title: 'Turn on precise location',
      message:
        'An approximate location is too rough to measure a drive. In Settings, turn on precise location for Odomark.',
    },
    servicesOff: {
      title: 'Location is turned off',
      message: 'Turn on location services in your phone’s settings to record a drive.',
    },
  },
  notice: {
    dismiss: 'Dismiss',
    recovered: 'Odomark was closed during this drive. What it had recorded is back.',
    partlyRecovered: 'Part of this drive was damaged on the phone. The rest is back.',
    receiverFailed: 'The GPS did not start. Check that location is on, then tap Resume.',
    longestReached: 'This drive has reached the longest that a route can be. Save it and start another.',
  },
  diskFull: {
    title: 'Your phone is full',
    message:
      'The latest part of this drive would be lost if Odomark were closed. Free some space and it will be stored.',
  },
  unreadable: {
    title: 'Storage could not be read',
    message: 'Odomark has to check for an unsaved drive before it starts another.',
  },
  nothingRecorded: 'No GPS position came in, so there is nothing to save.',
  save: {
    title: 'Save route',
    saved: 'Route saved',
    photosFailed: 'The route is saved, but its photos are not. {{reason}}',
    short: {
      title: 'Save this short route?',
      message: 'It covers only {{distance}} in {{duration}}.',
      confirm: 'Save anyway',
    },
    discard: { title: 'Discard this drive?', message: 'Its track will be deleted. This cannot be undone.' },
  },
  suggestedTitle: {
    car: {
      morning: 'Morning drive',
      afternoon: 'Afternoon drive',
      evening: 'Evening drive',
      night: 'Night drive',
    },
    motorbike: {
      morning: 'Morning ride',
      afternoon: 'Afternoon ride',
      evening: 'Evening ride',
      night: 'Night ride',
    },
  },
} as const;
