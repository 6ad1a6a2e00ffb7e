export const notifications = {
  alarm: {
    crash: {
      title: 'Crash detected',
      body: 'Your alert is about to be sent. If you’re OK, open Mileflare and hold Cancel.',
      speech: 'Crash detected. Your alert is about to be sent. If you are OK, hold Cancel.',
    },
    test: {
      title: 'Test alert',
      body: 'This is only a test. Nothing will be sent.',
      speech: 'This is a test of your crash alert. Nothing will be sent.',
    },
  },
  outcome: {
    unknown: {
      title: 'Your alert may not have gone out',
      body: 'Open Mileflare now, or call the emergency number.',
    },
    sent: {
      title: 'Alert sent',
      body: 'If you need urgent help and can speak, call the emergency number too.',
    },
    partial: {
      title: 'Alert only partly sent',
      body: 'Tap to see who is missing. Call if you can speak.',
    },
    retrying: {
      title: 'Alert not confirmed yet',
      body: 'We’ll keep trying. Call if you can speak.',
    },
    failed: {
      title: 'Alert couldn’t be sent',
      body: 'Tap to send it yourself, or call if you can speak.',
    },
    noContacts: {
      title: 'SOS reached nobody',
      body: 'You have no contacts. Tap to call the emergency number.',
    },
  },
  speech: {
    cancelled: 'Cancelled. Nobody was contacted.',
    stopped: 'Alert stopped.',
    testEnded: 'The test is over. Nobody was contacted.',
    sent: 'Your alert has been sent. Call the emergency number too, if you can speak.',
    partial: 'Your alert has not been sent to everyone. Call the emergency number if you can.',
    retrying:
      'Your alert may not have gone out. Still trying. Call the emergency number if you can.',
    failed: 'Your alert could not be sent. Call the emergency number if you can.',
  },
  manualSend: {
    title: 'Tap to text {{name}}',
    body: 'This text can’t go out by itself. It’s written and ready for you to send.',
  },
  sosCall: {
    title: 'Tap to call {{name}}',
    body: 'You pressed SOS. Your phone needs a tap to start the call.',
  },
  location: {
    title: 'Tell them where you are',
    fresh: '{{coordinates}} · within {{accuracy}} m',
    approx: 'Last known: {{coordinates}} · within {{accuracy}} m',
  },
  disconnected: {
    title: 'Device disconnected',
    body: 'That’s normal when you’re parked. If you’re driving, open Mileflare: crash alerts are off.',
  },
  longDisconnected: {
    title: 'No word from your device for a week',
    body: 'Check that it’s plugged in, and open Mileflare before your next drive.',
  },
  monitoring: {
    protected: { title: 'You’re protected', body: 'Your device is connected.' },
    limited: {
      title: 'Partly protected',
      body: 'Some functions are off. Open Mileflare to fix them.',
    },
    checking: { title: 'Mileflare is starting', body: 'Checking your device and phone.' },
    bluetooth_unavailable: {
      title: 'Crash alerts are off',
      body: 'Mileflare needs Bluetooth to hear your device.',
    },
    out_of_range: { title: 'Waiting for your device', body: 'Crash alerts resume near your car.' },
    no_contacts: { title: 'Add a contact', body: 'An emergency text alone may reach nobody.' },
    no_route: { title: 'Texts can’t send by themselves', body: 'Open Mileflare to fix this.' },
  },
  callAction: 'Call emergency',
  incidentTask: { title: 'Mileflare alert in progress', body: 'Tap to see its status.' },
} as const;
