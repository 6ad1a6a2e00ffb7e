import { screen } from '@testing-library/react-native';

import {
  activateWithScreenReader,
  getRecipientRow,
  holdButton,
  renderCrash,
} from '../../../test/alertActions';
import { JON_NUMBER, MAYA_NUMBER } from '../../../test/builders';

const getHeading = (name) => screen.getByRole('heading', { name });

function renderAndroidStatus(configurePhone, elapsedMs = 34_000) {
  return renderCrash(elapsedMs, { platform: 'android', configurePhone });
}

describe('sent alert', () => {
  test('asks for a call and for a look at the emergency number’s reply', async () => {
    await renderAndroidStatus();

    expect(getHeading('Alert sent')).toBeOnTheScreen();
    expect(screen.getByText('Sent at 14:32. Call 911 too if you can speak.')).toBeOnTheScreen();
    expect(
      getRecipientRow('Emergency 911').getByText('Check Messages for a reply'),
    ).toBeOnTheScreen();
  });

  test.each([
    [null, 'Sent'],
    [500, 'Delivered'],
  ])('with a delivery report delay of %s ms, shows "%s"', async (delayMs, expectedBadge) => {
    await renderAndroidStatus((phone) => {
      phone.smsSender.deliveryReportDelayMs = delayMs;
    });

    expect(getRecipientRow('Maya Reyes').getByText(expectedBadge)).toBeOnTheScreen();
  });

  test('is not called sent when its only recipient takes no texts', async () => {
    await renderCrash(25_000, { platform: 'android', region: 'AU', contacts: [] });

    expect(getHeading('Nobody was alerted')).toBeOnTheScreen();
  });

  test('names only the contacts in its title where the emergency number takes no texts', async () => {
    await renderCrash(25_000, { platform: 'android', region: 'AU' });

    expect(getHeading('Sent to your contacts')).toBeOnTheScreen();
  });

  test('says so where the emergency number takes no texts', async () => {
    await renderCrash(25_000, { platform: 'android', region: 'AU' });

    expect(screen.getByText('000 doesn’t take texts here')).toBeOnTheScreen();
    expect(getRecipientRow('Emergency 000').getByText('Call instead')).toBeOnTheScreen();
  });
});

describe('one failing recipient', () => {
  function failTextsToJon(phone) {
    phone.smsSender.setMode('error', JON_NUMBER);
    phone.gateway.setMode('error');
  }

  test('counts the sent texts and names who is left', async () => {
    await renderAndroidStatus(failTextsToJon);

    expect(getHeading('Sent to 2 of 3')).toBeOnTheScreen();
    expect(screen.getByText(/We’ll keep trying Jon/)).toBeOnTheScreen();
  });

  test('keeps the raw error behind Details', async () => {
    const app = await renderAndroidStatus(failTextsToJon);
    const { error } = app.getLatestIncident().deliveries.find(({ status }) => status === 'failed');
    expect(screen.queryByText(error, { exact: false })).toBeNull();

    await app.pressButton('Details');

    expect(screen.getByText(`Jon Okafor · Text · ${error}`)).toBeOnTheScreen();
  });
});

describe('no service', () => {
  const enableAirplaneMode = (phone) => phone.setAirplaneMode(true);

  test('shows the cause and the time to the next attempt', async () => {
    await renderAndroidStatus(enableAirplaneMode);

    expect(getHeading('Not sent yet')).toBeOnTheScreen();
    expect(getRecipientRow('Emergency 911').getByText('No signal · 2 tries')).toBeOnTheScreen();
    expect(getRecipientRow('Emergency 911').getByText('Retry in 6 s')).toBeOnTheScreen();
  });

  test('retries at once on request', async () => {
    const app = await renderAndroidStatus(enableAirplaneMode);
    app.phone.smsSender.hasService = true;

    await app.pressButton('Try again now');
    await app.advanceTime(1000);

    expect(getHeading('Alert sent')).toBeOnTheScreen();
  });

  test('keeps retrying after the status is closed', async () => {
    const app = await renderAndroidStatus(enableAirplaneMode);

    await app.pressButton('Close');
    await app.runAction(() => app.phone.setAirplaneMode(false), 11_000);

    expect(screen.getByRole('tab', { name: 'Home' })).toBeOnTheScreen();
    expect(app.phone.getSentTexts('911')[0]).toContain('Automatic crash alert');
  });

  test('stops after a 2 s hold', async () => {
    const app = await renderAndroidStatus(enableAirplaneMode);

    await holdButton(app, 'Stop trying', 2000);

    expect(getHeading('Sending stopped')).toBeOnTheScreen();
    expect(getRecipientRow('Maya Reyes').getByText('Not sent')).toBeOnTheScreen();
  });

  test('abandons a stop hold when another screen replaces the status', async () => {
    const app = await renderAndroidStatus(enableAirplaneMode);
    await holdButton(app, 'Stop trying', 500);

    await app.runAction(() => app.phone.device.sendSos());
    await app.advanceTime(3000);

    expect(app.getIncidents()[0].stoppedAt).toBeNull();
  });
});

test('says that a stopped text with no result may have been sent', async () => {
  const app = await renderAndroidStatus((phone) => {
    phone.smsSender.setMode('no_result');
    phone.connectivity.setOnline(false);
  });

  await activateWithScreenReader(app, 'Stop trying');

  expect(getRecipientRow('Maya Reyes').getByText('May have been sent')).toBeOnTheScreen();
});

describe('recipient with no automatic route', () => {
  test('does not show an opened composer as a sent text', async () => {
    await renderCrash(25_000, { platform: 'ios' });

    expect(getRecipientRow('Emergency 911').getByText('Opened in Messages')).toBeOnTheScreen();
    expect(
      screen.getByText('Sent to Maya and Jon. We can’t see whether your text to 911 was sent.'),
    ).toBeOnTheScreen();
  });

  test('opens the prefilled composer from Text', async () => {
    const app = await renderCrash(25_000, { platform: 'ios' });
    const previousCount = app.phone.composer.history.length;

    await app.pressButton('Text 911');

    expect(app.phone.composer.history.slice(previousCount)).toMatchObject([
      { to: '911', text: expect.stringContaining('Automatic crash alert') },
    ]);
  });

  test('suggests a call when the composer cannot open', async () => {
    const app = await renderCrash(25_000, { platform: 'ios' });
    app.phone.composer.isAvailable = false;

    await app.pressButton('Text 911');

    expect(screen.getByText('Messages didn’t open. Try calling instead.')).toBeOnTheScreen();
  });
});

describe('retraction', () => {
  const retractionText = expect.stringContaining('says they are OK');

  test('is sent after one confirmation', async () => {
    const app = await renderAndroidStatus();

    await app.pressButton('Tell everyone I’m OK');
    await app.pressButton('Yes, I’m OK');
    await app.advanceTime(5000);

    expect(getHeading('“I’m OK” sent')).toBeOnTheScreen();
    expect(app.phone.getSentTexts(MAYA_NUMBER)).toContainEqual(retractionText);
  });

  test('is not sent when the confirmation is declined', async () => {
    const app = await renderAndroidStatus();

    await app.pressButton('Tell everyone I’m OK');
    await app.pressButton('Go back');
    await app.advanceTime(5000);

    expect(app.phone.getSentTexts(MAYA_NUMBER)).not.toContainEqual(retractionText);
  });

  test('is not shown as sent while the phone has no service', async () => {
    const app = await renderAndroidStatus();
    await app.runAction(() => app.phone.setAirplaneMode(true));

    await app.pressButton('Tell everyone I’m OK');
    await app.pressButton('Yes, I’m OK');
    await app.advanceTime(5000);

    expect(getHeading('“I’m OK” not sent yet')).toBeOnTheScreen();
  });
});
