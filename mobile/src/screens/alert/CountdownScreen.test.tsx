import { screen } from '@testing-library/react-native';

import {
  activateWithScreenReader,
  getRecipientRow,
  holdButton,
  releaseButton,
  renderCrash,
} from '../../../test/alertActions';
import { buildContactDraft } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';

const CANCEL = 'Cancel – I’m OK';
const SEND = 'Send the alert now';

test('counts down to the end of the cancel window', async () => {
  const app = await renderCrash(0, { profile: { cancelWindowSec: 15 } });

  await app.advanceTime(7000);

  expect(screen.getByRole('timer', { name: 'Sending in 8 seconds' })).toBeOnTheScreen();
  expect(screen.getByText('0:07 since the crash · due by 0:30')).toBeOnTheScreen();
});

test('resumes with the original deadline after a restart', async () => {
  const app = await renderCrash(5000);

  await app.restartProcess(7000);

  expect(screen.getByRole('timer', { name: 'Sending in 8 seconds' })).toBeOnTheScreen();
  expect(screen.getByText('Resumed after a restart · crash 12 s ago')).toBeOnTheScreen();
});

test('stays in front of an SOS press', async () => {
  const app = await renderCrash(2000);

  await app.runAction(() => app.phone.device.sendSos());

  expect(screen.getByRole('heading', { name: 'Crash detected' })).toBeOnTheScreen();
});

describe('recipients', () => {
  test.each([
    ['android', 'We’ll text 911, Maya and Jon'],
    ['ios', 'We’ll text Maya and Jon'],
  ])('names only those with an automatic route on %s', async (platform, expectedText) => {
    await renderCrash(0, { platform });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('asks for a call when nobody has a route', async () => {
    await renderCrash(0, { platform: 'ios', contacts: [] });

    expect(screen.getByText(/Texts may not go out/)).toBeOnTheScreen();
  });

  test('counts the contacts when their names would not fit', async () => {
    const contacts = ['Anastasia', 'Bartholomew', 'Chukwuemeka', 'Konstantinos'].map(
      (name, index) => buildContactDraft({ name, phoneE164: `+1202555016${index}` }),
    );

    await renderCrash(0, { platform: 'android', contacts });

    expect(screen.getByText('We’ll text 911 and 4 contacts')).toBeOnTheScreen();
  });
});

describe('location', () => {
  test('shows the address, coordinates and accuracy of a fresh fix', async () => {
    await renderCrash(2000);

    expect(screen.getByText('1200 Shoreline Blvd')).toBeOnTheScreen();
    expect(screen.getByText(/^37\.42210, -122\.08410.+within 8 m$/i)).toBeOnTheScreen();
  });

  test('marks an old fix as the last known position', async () => {
    const app = await renderApp();
    await app.runAction(() => app.phone.location.loseSignal(), 30_000);

    await app.runAction(() => app.phone.device.sendCrash(), 11_000);

    expect(screen.getByText('Last known position · 41 s ago')).toBeOnTheScreen();
  });

  test.each([
    [9000, 'Finding your location…'],
    [10_000, 'No location yet'],
  ])('with no fix after %i ms, says "%s"', async (elapsedMs, expectedText) => {
    await renderCrash(elapsedMs, { position: null });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says at once that location is off', async () => {
    await renderCrash(0, { configurePhone: (phone) => phone.location.disableLocation() });

    expect(screen.getByText('Location is off')).toBeOnTheScreen();
  });
});

describe('actions', () => {
  test('keeps counting after Cancel is released early', async () => {
    const app = await renderCrash(0);
    await holdButton(app, CANCEL, 1900);
    expect(screen.getByText('Keep holding…')).toBeOnTheScreen();

    await releaseButton(app, CANCEL);
    await app.advanceTime(3100);

    expect(screen.getByRole('timer', { name: 'Sending in 15 seconds' })).toBeOnTheScreen();
  });

  test('dispatches after a 1 s hold on Send', async () => {
    const app = await renderCrash(3000);

    await holdButton(app, SEND, 1000);

    expect(app.getLatestIncident().state).toBe('sending');
  });

  test.each([
    [CANCEL, 'cancelled'],
    [SEND, 'sending'],
  ])('lets a screen reader activate "%s" with no hold', async (name, expectedState) => {
    const app = await renderCrash(0);

    await activateWithScreenReader(app, name);

    expect(app.getLatestIncident().state).toBe(expectedState);
  });

  test('sends the alert and shows its status when the driver calls', async () => {
    const app = await renderCrash(3000, { platform: 'android' });

    await app.pressButton('Call 911');
    await app.advanceTime(1000);

    expect(screen.getByRole('heading', { name: 'Emergency call' })).toBeOnTheScreen();
    expect(screen.getByText('Alert sent')).toBeOnTheScreen();
  });
});

describe('test alert', () => {
  async function renderTestAlert(elapsedMs, options) {
    const app = await renderApp(options);
    await app.runAction(() => app.runtime.testAlert.startTest(), elapsedMs);
    return app;
  }

  test('is labelled as a test', async () => {
    await renderTestAlert(0);

    expect(screen.getByRole('heading', { name: 'Test alert' })).toBeOnTheScreen();
    expect(screen.getByRole('timer', { name: 'Test ends in 20 seconds' })).toBeOnTheScreen();
  });

  test('dials nothing', async () => {
    const app = await renderTestAlert(0);

    await app.pressButton('Call 911');

    expect(app.phone.dialer.calls).toEqual([]);
  });

  test('does not carry a cancel hold over to a real crash', async () => {
    const app = await renderTestAlert(0);
    await holdButton(app, CANCEL, 1500);

    await app.runAction(() => app.phone.device.sendCrash(), 3000);

    expect(screen.getByRole('heading', { name: 'Crash detected' })).toBeOnTheScreen();
  });

  test('ends with the text and each recipient’s route', async () => {
    await renderTestAlert(21_000, { platform: 'ios' });

    expect(screen.getByText(/^Automatic crash alert\. Driver: Dana Reyes/)).toBeOnTheScreen();
    expect(getRecipientRow('Emergency 911').getByText('Manual')).toBeOnTheScreen();
    expect(getRecipientRow('Maya Reyes').getByText('Text over internet')).toBeOnTheScreen();
  });

  test('names a failed check and leads to its fix', async () => {
    const app = await renderTestAlert(21_000, { contacts: [] });
    expect(screen.getByText('No contact can be texted')).toBeOnTheScreen();

    await app.pressButton('Fix this problem');

    expect(screen.getByRole('heading', { name: 'Connection' })).toBeOnTheScreen();
  });
});
