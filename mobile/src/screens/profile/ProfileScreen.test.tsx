import { screen } from '@testing-library/react-native';

import { renderRoute } from '../../../test/renderRoute';

const queryHeading = () => screen.queryByRole('heading', { name: 'Your profile' });

it('updates the message preview as the driver types', async () => {
  const app = await renderRoute('Profile');

  await app.fillField('Plate', '8XYZ456');

  expect(screen.getByText(/Automatic crash alert.*Blue Kia EV6 8XYZ456/)).toBeOnTheScreen();
});

it('saves the optional number and medical note', async () => {
  const app = await renderRoute('Profile', { profile: { sharesMedicalNote: false } });

  await app.fillField('Your phone number', '(202) 555-0100');
  await app.fillField('Medical note', 'Allergic to penicillin');
  await app.pressControl('switch', 'Text this note to 911');
  await app.pressButton('Save');

  expect(app.getAppState().profile).toMatchObject({
    driverPhoneE164: '+12025550100',
    medicalNote: 'Allergic to penicillin',
    sharesMedicalNote: true,
  });
});

it('leaves the fields that it does not show unchanged', async () => {
  const app = await renderRoute('Profile');
  await app.runAction(() =>
    app.runtime.settings.saveProfile({ emergencyNumber: '112', cancelWindowSec: 12 }),
  );

  await app.fillField('Plate', '8XYZ456');
  await app.pressButton('Save');

  expect(app.getAppState().profile).toMatchObject({
    plate: '8XYZ456',
    emergencyNumber: '112',
    cancelWindowSec: 12,
  });
});

it('requires a name', async () => {
  const app = await renderRoute('Profile');

  await app.fillField('Your name', '  ');
  await app.pressButton('Save');

  expect(screen.getByText(/Enter your name/)).toBeOnTheScreen();
  expect(app.getAppState().profile.driverName).toBe('Dana Reyes');
});

it('shows a failed save and keeps the typed text', async () => {
  const app = await renderRoute('Profile');
  await app.fillField('Plate', '8XYZ456');
  app.phone.setStorageAvailable(false);

  await app.pressButton('Save');

  expect(screen.getByText(/We couldn’t save that/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('8XYZ456');
});

it('closes without a question after a save', async () => {
  const app = await renderRoute('Profile');
  await app.fillField('Plate', '8XYZ456');

  await app.pressButton('Save');

  expect(screen.queryByText('Discard changes?')).toBeNull();
  expect(queryHeading()).toBeNull();
});

it('keeps unsaved text when the driver declines to discard it', async () => {
  const app = await renderRoute('Profile');
  await app.fillField('Plate', '8XYZ456');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');

  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('8XYZ456');
});

it('closes without saving when the driver discards the changes', async () => {
  const app = await renderRoute('Profile');
  await app.fillField('Plate', '8XYZ456');

  await app.pressButton('Back');
  await app.pressButton('Discard');

  expect(queryHeading()).toBeNull();
  expect(app.getAppState().profile.plate).toBe('7ABC123');
});

it('keeps unsaved text through a crash alert', async () => {
  const app = await renderRoute('Profile');
  await app.fillField('Plate', '8XYZ456');

  await app.recordCrash();

  expect(screen.getByLabelText('Plate')).toHaveDisplayValue('8XYZ456');
});

it('says that an iPhone will not text the medical note', async () => {
  await renderRoute('Profile', { platform: 'ios' });

  expect(screen.getByText(/so the note won’t be sent/)).toBeOnTheScreen();
});
