import { captureState, test } from '../support/captureState';

const EMPTY_PROFILE = { driverName: '', vehicleDesc: '', plate: '' };

async function openProfile(app, rowName = 'Dana Reyes') {
  await app.openTab('Settings');
  await app.pressButton(rowName);
}

test(
  'empty',
  captureState({
    driver: { profile: EMPTY_PROFILE },
    arrange: (app) => openProfile(app, 'Set up your profile'),
    expectedText: 'Your profile',
  }),
);

test(
  'filled',
  captureState({
    driver: {
      profile: {
        driverPhoneE164: '+12025550100',
        medicalNote: 'Allergic to penicillin',
        sharesMedicalNote: true,
      },
    },
    arrange: openProfile,
    expectedText: 'fits one text',
  }),
);

test(
  'name missing',
  captureState({
    driver: { profile: EMPTY_PROFILE },
    arrange: async (app) => {
      await openProfile(app, 'Set up your profile');
      await app.pressButton('Save');
    },
    expectedText: 'Enter your name',
  }),
);

test(
  'name without letters',
  captureState({
    arrange: async (app) => {
      await openProfile(app);
      await app.screen.getByLabel('Your name').fill('🚗');
      await app.pressButton('Save');
    },
    expectedText: 'Write your name in letters',
  }),
);

test(
  'invalid fields',
  captureState({
    arrange: async (app) => {
      await openProfile(app);
      for (const label of ['Your name', 'Vehicle', 'Plate', 'Medical note']) {
        await app.screen.getByRole('textbox', { name: label }).fill('Far too long. '.repeat(7));
      }
      await app.screen.getByLabel('Your phone number').fill('12345');
      await app.pressButton('Save');
    },
    expectedText: 'Shorten your name',
  }),
);

test(
  'save failed',
  captureState({
    arrange: async (app) => {
      await openProfile(app);
      await app.screen.getByLabel('Plate').fill('8XYZ456');
      await app.changeSettings({ isStorageAvailable: false });
      await app.pressButton('Save');
    },
    expectedText: 'We couldn’t save that',
  }),
);

test(
  'discard confirmation',
  captureState({
    arrange: async (app) => {
      await openProfile(app);
      await app.screen.getByLabel('Plate').fill('8XYZ456');
    },
    confirmationButton: 'Back',
    expectedText: 'Discard changes?',
  }),
);
