export const onboarding = {
  progress: 'Step {{stepNumber}} of {{stepCount}}',
  skip: 'Skip',
  skipConfirmation: {
    title: 'Skip without saving?',
    message: 'What you typed won’t be used in an alert. You can add it later from Home.',
    confirm: 'Skip this step',
    cancel: 'Keep editing',
  },
  welcome: {
    headline: 'It asks for help when\u00a0you can’t.',
    detection: 'Your device feels the crash',
    cancellation: 'You get {{seconds}} seconds to cancel',
    messaging: 'We text your location for you',
    start: 'Get started',
  },
  permissions: { title: 'Let Mileflare act\u00a0for\u00a0you' },
  iphone: { title: 'About your iPhone', acknowledge: 'Got it' },
  pairing: { skip: 'Pair later' },
  profile: { title: 'Who should they look\u00a0for?' },
  contact: {
    title: 'Who should we tell?',
    description:
      'They get your location after a crash or an SOS press. Pick someone who answers fast.',
  },
  test: {
    title: 'Try it before you\u00a0need\u00a0it',
    description: 'Practice cancelling once, so a false alarm never catches you off guard.',
    alarm: { title: 'The real alarm sounds', body: 'It’s loud, so try it while parked' },
    dryRun: { title: 'Nothing is sent', body: 'Nobody is texted or called' },
    result: { title: 'See what would happen', body: 'The exact text, and who would get it' },
    start: 'Run a test alert',
  },
} as const;
