import { screen } from '@testing-library/react-native';

import { getRecipientRow, holdButton, renderCrash, renderSos } from '../alertActions';
import { JON_NUMBER, MAYA_NUMBER } from '../builders';

test('a crash packet opens the countdown with no delay', async () => {
  await renderCrash(0);

  expect(screen.getByRole('heading', { name: 'Crash detected' })).toBeOnTheScreen();
  expect(screen.getByRole('timer', { name: 'Sending in 20 seconds' })).toBeOnTheScreen();
});

test('holding Cancel for 2 s cancels the incident with no deliveries', async () => {
  const app = await renderCrash(5000);

  await holdButton(app, 'Cancel – I’m OK', 2000);
  await app.advanceTime(60_000);

  expect(screen.getByRole('heading', { name: 'Alert cancelled' })).toBeOnTheScreen();
  expect(app.getLatestIncident()).toMatchObject({ state: 'cancelled', deliveries: [] });
  expect(app.phone.smsAttempts).toEqual([]);
});

test('an SOS packet calls the marked contact and texts the others', async () => {
  const { phone } = await renderSos(5000);

  expect(phone.dialer.calls).toMatchObject([{ to: MAYA_NUMBER }]);
  expect(phone.getSentTexts(JON_NUMBER)[0]).toContain('SOS button pressed');
  expect(getRecipientRow('Jon Okafor').getByText('Sent')).toBeOnTheScreen();
});

test('an SOS packet with no contacts shows an error and offers an emergency call', async () => {
  const app = await renderSos(0, { contacts: [] });
  expect(screen.getByRole('heading', { name: 'No one to call' })).toBeOnTheScreen();

  await app.pressButton('Call emergency');

  expect(app.phone.dialer.calls).toMatchObject([{ to: '911', mode: 'dialer' }]);
});
