import { screen } from '@testing-library/react-native';

import { getRecipientRow, renderSos } from '../../../test/alertActions';
import { buildContactDraft, MAYA_NUMBER, SAMPLE_CONTACTS } from '../../../test/builders';

const INSURER = buildContactDraft({
  name: 'Roadside assistance',
  phoneE164: '+18005550199',
  role: 'insurer',
  callOnSos: false,
});

test.each([
  ['android', /^Call requested/],
  ['ios', /^Dialer opened/],
])('claims no more about the call than %s reports', async (platform, expectedDetail) => {
  await renderSos(5000, { platform });

  expect(getRecipientRow('Maya Reyes').getByText(expectedDetail)).toBeOnTheScreen();
});

test('shows the place and the plate to read out', async () => {
  await renderSos(5000);

  expect(
    screen.getByText('You’re at 1200 Shoreline Blvd\nBlue Kia EV6 · Plate 7ABC123'),
  ).toBeOnTheScreen();
});

test('calls the insurer in one tap', async () => {
  const app = await renderSos(5000, { contacts: [...SAMPLE_CONTACTS, INSURER] });

  await app.pressButton('Call Roadside assistance');

  expect(app.phone.dialer.calls.at(-1).to).toBe(INSURER.phoneE164);
});

test('gives the insurer’s full name when it is the only contact', async () => {
  await renderSos(0, { contacts: [INSURER] });

  expect(screen.getByRole('heading', { name: /Roadside assistance$/ })).toBeOnTheScreen();
});

test('offers the call that an iPhone could not start from the background', async () => {
  const app = await renderSos(5000, {
    platform: 'ios',
    configurePhone: (phone) => phone.system.setForeground(false),
  });
  await app.runAction(() => app.phone.system.setForeground(true));

  await app.pressButton('Call Maya');

  expect(app.phone.dialer.calls).toMatchObject([{ to: MAYA_NUMBER }]);
});

test('shows the number when the phone cannot place calls', async () => {
  await renderSos(0, {
    configurePhone: (phone) => {
      phone.dialer.isAvailable = false;
    },
  });

  expect(screen.getByRole('heading', { name: 'This phone can’t place calls' })).toBeOnTheScreen();
  expect(screen.getByText('+1 202 555 0143')).toBeOnTheScreen();
});

test.each([
  ['call', 'Allow calls'],
  ['sms', 'Allow SMS'],
])('requests a denied %s permission from its banner', async (permission, buttonName) => {
  const app = await renderSos(5000, {
    platform: 'android',
    configurePhone: (phone) => phone.system.setPermission(permission, 'denied'),
  });

  await app.pressButton(buttonName);

  expect(app.phone.system.isGranted(permission)).toBe(true);
});

test('leads to the contact form when there are no contacts', async () => {
  const app = await renderSos(0, { contacts: [] });

  await app.pressButton('Add a contact');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

test('retracts the SOS after one confirmation', async () => {
  const app = await renderSos(5000);

  await app.pressButton('Tell everyone I’m OK');
  await app.pressButton('Yes, I’m OK');
  await app.advanceTime(5000);

  expect(screen.getByRole('heading', { name: '“I’m OK” sent' })).toBeOnTheScreen();
});

test('mentions no call from the emergency number, which an SOS never texts', async () => {
  const app = await renderSos(5000);

  await app.runAction(() => app.runtime.alerts.retractAlert(app.getLatestIncident().id), 5000);

  expect(screen.getByText('Sent at 14:32.')).toBeOnTheScreen();
});

test('returns to the app on Done', async () => {
  const app = await renderSos(5000);

  await app.pressButton('Done');

  expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
});
