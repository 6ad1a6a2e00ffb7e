export const pairing = {
  title: 'Pair your device',
  instructions: 'Plug it into your car and switch the ignition on.',
  searching: 'Searching…',
  searchHint: 'Keep your phone close to the device.',
  searchingCount_one: 'Searching · {{count}} found',
  searchingCount_other: 'Searching · {{count}} found',
  signal: { strong: 'Strong signal', fair: 'Fair signal', weak: 'Weak signal' },
  signalDetail: '{{strength}} · {{rssi}}\u00a0dBm',
  closest: 'Closest',
  firmware: 'Firmware {{version}}',
  battery: 'Battery {{percent}}%',
  allowBluetooth: 'Allow Bluetooth',
  openSettings: 'Open Settings',
  turnOnBluetooth: 'Turn on Bluetooth',
  searchAgain: 'Search again',
  pairAnother: 'Pair a different device',
  replacement: {
    title: '{{name}} stays paired for now',
    body: 'It’s replaced only once the new device connects.',
  },
  views: {
    permission_missing: {
      title: 'Bluetooth access needed',
      body: 'Without it, Mileflare can’t find your device or hear about a crash.',
    },
    bluetooth_off: {
      title: 'Bluetooth is off',
      body: 'Your phone needs it to find your device and to hear about a crash.',
    },
    bluetooth_unsupported: {
      title: 'This phone can’t connect',
      body: 'It doesn’t have the kind of Bluetooth your device uses. You can still call for help from the app.',
    },
    not_found: { title: 'No device found', body: 'Check these, then try again.' },
    connecting: { title: 'Connecting to {{name}}', body: 'This takes a few seconds.' },
    connection_failed: {
      title: 'Couldn’t connect to {{name}}',
      body: 'Another phone may be connected. Turn off its Bluetooth and try again.',
    },
    save_failed: {
      title: 'Couldn’t save {{name}}',
      body: 'Check that your phone has free storage and try again.',
    },
    paired: { title: 'Device paired', body: 'It reconnects by itself on every drive.' },
  },
  tips: {
    location: 'Older phones need location access to search',
    power: { title: 'Is it powered?', body: 'Plug it in and switch the ignition on' },
    distance: { title: 'Are you close enough?', body: 'Sit in the car with your phone' },
    otherPhone: {
      title: 'Is it in use?',
      body: 'Another phone may be connected: turn off its Bluetooth',
    },
  },
} as const;
