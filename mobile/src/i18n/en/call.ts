export const call = {
  title: 'Emergency call',
  dialerOpened: 'Dialer opened. Press call there.',
  callAgain: 'Call {{number}} again',
  viewAlert: 'View',
  status: { direct: 'Call requested', dialer: 'Dialer opened', failed: 'Call not started' },
  unavailable: {
    title: 'This phone can’t place calls',
    message: 'Call {{number}} from another phone, or ask someone nearby to call.',
  },
  notStarted: {
    title: 'The call hasn’t started',
    message: 'Tap “Call {{number}}” to open the dialer.',
  },

  whereYouAre: 'Tell them where you are',
  latitude: { label: 'Latitude', positive: 'N', negative: 'S' },
  longitude: { label: 'Longitude', positive: 'E', negative: 'W' },
  heading: 'Was heading {{direction}}',
  compass: {
    north: 'north',
    northeast: 'northeast',
    east: 'east',
    southeast: 'southeast',
    south: 'south',
    southwest: 'southwest',
    west: 'west',
    northwest: 'northwest',
  },
  describeSurroundings: 'Name the road, your direction, and any exit, marker or sign you can see.',
  fix: { locationServices: 'Turn on location', locationPermission: 'Allow location' },

  whoYouAre: 'Tell them who you are',
  driver: 'Driver',
  vehicle: 'Vehicle',
  plate: 'Plate {{plate}}',
  medicalNote: 'Medical note',

  text: {
    confirm: 'Send text',
    emergency: {
      action: 'Can’t speak? Text {{number}}',
      confirmTitle: 'Text {{number}} for help?',
      confirmMessage:
        'We’ll say that you need help, and where you are if we know. {{caveat}}, so call if you can.',
    },
    contact: {
      action: 'Text my contacts',
      confirmTitle: 'Text your contacts?',
      confirmMessage: 'We’ll tell {{names}} that you need help, and where you are if we know.',
    },
  },

  sos: {
    calling: 'Calling {{name}}',
    dialerOpened: 'Dialer opened for {{name}}',
    pressedAt: 'SOS pressed at {{time}}',
    callAgain: 'Call {{name}} again',
    useOtherPhone: 'Call {{name}} on this number from another phone.',
    insurer: 'Insurer',
    location: { fresh: 'You’re at {{location}}', approx: 'You were last near {{location}}' },
    noContacts: {
      title: 'No one to call',
      message:
        'You have no contacts, so nobody was called or texted. If you need help now, call emergency.',
      add: 'Add a contact',
    },
    permission: {
      call: { title: 'Call access is off, so SOS can’t dial by itself', allow: 'Allow calls' },
      sms: { title: 'SMS access is off, so texts need internet or your tap', allow: 'Allow SMS' },
    },
  },
} as const;
