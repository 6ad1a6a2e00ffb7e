export const contacts = {
  title: 'Contacts',
  intro: 'They get a text with your location after a crash or an SOS press.',
  addContact: 'Add a contact',
  designatedSection: 'Your people · {{total}} of {{limit}}',
  insurerSection: 'Insurer',
  callOnSos: 'Call on SOS',
  sosFallback: 'Nobody is marked “Call on SOS”, so an SOS press calls {{name}}.',
  full: 'Your list is full. Delete someone to add another person.',
  manualText: {
    title: 'We can’t text {{names}} for you',
    body: 'Our text service doesn’t reach their country. You’d have to send the alert yourself.',
  },
  empty: {
    title: 'Who should we tell?',
    body: 'Add at least one contact so SOS presses reach someone.',
  },
  addInsurer: {
    title: 'Add your insurer',
    body: 'One tap away after an SOS press',
  },
  introduction: {
    title: 'Let {{name}} know',
    body: 'So an alert never looks like spam.',
    action: 'Text {{name}}',
    failed: 'We couldn’t open Messages. Try again.',
  },
  form: {
    newTitle: { designated: 'New contact', insurer: 'New insurer' },
    editTitle: { designated: 'Edit contact', insurer: 'Edit insurer' },
    name: 'Name',
    phone: 'Phone number',
    phoneHint: 'For another country, start with + and its code.',
    role: 'Who is this?',
    roles: {
      designated: { title: 'Contact', body: 'Texted after a crash or an SOS press' },
      insurer: { title: 'Insurer', body: 'One tap away after an SOS press. Never texted' },
    },
    roleTaken: {
      designated: 'You already have {{limit}} contacts',
      insurer: 'You already have an insurer',
    },
    callOnSosBody: 'Call this number when you press SOS',
    callOnSosReplaces: 'Call this number instead of {{name}}',
  },
  picker: {
    action: 'Choose from my contacts',
    chooseNumber: 'Which number should we use?',
    noNumber: { title: 'That contact has no phone number', body: 'Type their number below.' },
    denied: {
      title: 'We can’t open your contacts',
      body: 'Allow access in your phone’s settings, or type the details below.',
      action: 'Settings',
    },
  },
  deletion: {
    action: 'Delete contact',
    title: 'Delete {{name}}?',
    designated: 'They’ll no longer get a text after a crash or an SOS press.',
    lastDesignated:
      'This is your only contact. Nobody you know will get a text after a crash or an SOS press.',
    insurer: 'You’ll no longer be able to call them after an SOS press.',
    nextSosContact: 'SOS will call {{name}} instead.',
    failed: 'We couldn’t delete this contact. Please try again.',
  },
} as const;
