export const system = {
  channels: {
    countdown: 'Crash countdown',
    monitoring: 'Crash monitoring',
    urgent: 'Alert status',
    audible: 'Protection problems',
    silent: 'Quiet updates',
  },
  usage: {
    bluetooth: 'Mileflare uses Bluetooth to hear from the crash detector in your car.',
    contacts: 'Mileflare reads only the contact you pick, to fill in their name and number.',
    location: 'Mileflare puts your position in the text it sends after a crash or an SOS.',
    backgroundLocation:
      'A crash can happen while your phone is locked. Choose Always so the text still says where you are.',
    motion: 'Mileflare does not read motion data. Your in-car device detects crashes.',
  },
} as const;
