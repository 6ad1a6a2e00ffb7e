export const settings = {
  title: 'Settings',
  sections: { alert: 'Alert', device: 'Device', app: 'App' },
  profile: { missing: 'Set up your profile', noVehicle: 'Add your vehicle and plate' },
  permissions: {
    title: 'Permissions',
    missing_one: '{{count}} is off',
    missing_other: '{{count}} are off',
  },
  cancelWindow: {
    title: 'Time to cancel',
    value: '{{seconds}} s',
    spokenValue: '{{seconds}} seconds to cancel',
    decrease: 'Less time to cancel',
    increase: 'More time to cancel',
  },
  emergency: {
    title: 'Emergency number',
    localNumber: 'Local number while abroad',
    callNumber: 'Number to call',
    callNumberHint: 'Opens in the dialer when you tap “Call emergency”.',
    smsNumber: 'Number to text (optional)',
    smsNumberHint: 'Only if your region has a separate text line.',
    abroad: {
      title: 'You’re abroad, so we use {{callNumber}}',
      body: 'The numbers below apply again at home. If you change either one, we’ll use both in this country instead.',
    },
    travel: {
      section: 'When you’re abroad',
      android: {
        title: 'We switch to the local number',
        body: 'The mobile network tells us the country. If we don’t know its number, we keep yours.',
      },
      ios: {
        title: 'Change this number yourself',
        body: 'An iPhone doesn’t tell apps which country’s network it’s on.',
      },
    },
  },
  preview: {
    title: 'Message preview',
    edit: 'Edit your details',
    followUpSection: 'Texts that follow it',
    followUps: {
      instructions: {
        title: 'Next steps for your contacts',
        body: 'Who to call, and a link that opens your location.',
      },
      details: {
        title: 'More details for {{number}}',
        body: 'Your direction of travel if we know it, and your medical note if you share it.',
      },
      updates: {
        title: 'Location updates',
        body: 'If your phone finds a better position, or you move soon after.',
      },
    },
  },
  device: {
    rowBody: 'Re-pair or forget',
    pair: 'Pair a device',
    pairAgain: 'Re-pair',
    pairAgainBody: 'This device stays paired until another one connects',
    firmware: 'Firmware',
    pairedAt: 'Paired',
    forget: {
      action: 'Forget this device',
      title: 'Forget this device?',
      message: 'Crashes and SOS presses won’t reach this phone until you pair a device again.',
      confirm: 'Forget',
    },
  },
  appearance: {
    title: 'Language and look',
    language: 'Language',
    systemLanguage: 'Phone’s language',
    languages: { en: 'English', es: 'Español' },
    languageNote:
      'Your contacts get their texts in this language. Outside Spanish-speaking countries, the emergency number always gets English.',
    theme: 'Look',
    themes: { system: 'Match my phone', light: 'Light', dark: 'Dark' },
    themeNote: 'The crash countdown is always dark.',
  },
  storedData: {
    title: 'What we store',
    summary: {
      title: 'No account, no tracking',
      body: 'Your trips aren’t recorded. Your location is saved only as part of an incident.',
    },
    sections: {
      phone: 'On this phone',
      server: 'On our server',
      others: 'Who else sees something',
    },
    items: {
      profile: {
        title: 'Profile, contacts and device',
        body: 'What you entered, including your medical note, and which device is paired.',
      },
      incidents: {
        title: 'Incidents',
        body: 'The time, location and texts of each one, until you delete it.',
      },
      texts: {
        title: 'Texts sent over the internet',
        body: 'The text and its number, only while we try to send it. A coded record stays for 48 hours, so it isn’t sent twice.',
      },
      installation: {
        title: 'A random code for this app',
        body: 'It lets us find your records to delete them. To prevent abuse, a coded form of your internet address is kept for 24 hours.',
      },
      provider: {
        title: 'Our mail-to-text provider',
        body: 'Gets each text sent over the internet, and its number. Your carrier handles texts sent from this phone.',
      },
      mapbox: {
        title: 'Mapbox',
        body: 'Gets an incident’s coordinates and your internet address when its map is shown.',
      },
      geocoder: {
        title: 'Your phone’s address lookup',
        body: 'During an alert or test, your phone may send the coordinates to Apple or Google to find the street.',
      },
    },
    deletionNote:
      'This erases your data on this phone and on our server. It can’t recall texts or erase what others keep.',
  },
  deletion: {
    action: 'Delete all my data',
    title: 'Delete all your data?',
    message:
      'We’ll erase your profile, contacts, incidents and server records, and unpair your device. Crash alerts will stop. This can’t be undone.',
    sending: 'Texts that are still waiting will never be sent.',
    confirm: 'Delete everything',
    inProgress: 'Deleting…',
  },
  serverDeletion: {
    title: 'Still deleting from our server',
    body: 'We’ll keep trying until it confirms. Keep Mileflare installed until then.',
  },
} as const;
