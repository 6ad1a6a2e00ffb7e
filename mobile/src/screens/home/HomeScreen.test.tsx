import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { renderApp } from '../../../test/renderApp';

const getHeading = (name) => screen.getByRole('heading', { name });

describe('protection status', () => {
  it('says protected with a connected device and a reachable contact', async () => {
    await renderApp();

    expect(getHeading('You’re protected')).toBeOnTheScreen();
  });

  it('says partly protected when texts would carry no location', async () => {
    await renderApp({ configurePhone: (phone) => phone.location.disableLocation() });

    expect(getHeading('Partly protected')).toBeOnTheScreen();
  });

  it('does not say protected without a contact', async () => {
    await renderApp({ contacts: [] });

    expect(getHeading('Not protected yet')).toBeOnTheScreen();
  });

  it('does not say protected while every text to a contact is failing', async () => {
    const app = await renderApp({
      platform: 'android',
      configurePhone: (phone) => phone.setAirplaneMode(true),
    });
    await app.runAction(() => app.phone.device.sendCrash(), 35_000);

    await app.pressButton('Close');

    expect(getHeading('Not protected')).toBeOnTheScreen();
  });

  it('stops saying protected and connected when heartbeats stop', async () => {
    const app = await renderApp();

    await app.runAction(() => (app.phone.device.sendsHeartbeats = false), 25_000);

    expect(getHeading('Out of range')).toBeOnTheScreen();
    expect(screen.getByText('Reconnecting')).toBeOnTheScreen();
  });

  it('does not announce a disconnection during a countdown', async () => {
    const app = await renderApp();
    await app.runAction(() => app.phone.device.sendCrash());
    jest.mocked(AccessibilityInfo.announceForAccessibility).mockClear();

    await app.runAction(() => app.phone.device.setAvailable(false));

    expect(AccessibilityInfo.announceForAccessibility).not.toHaveBeenCalledWith('Out of range');
  });
});

describe('device card', () => {
  it('shows the battery, the last packet and the GPS accuracy', async () => {
    await renderApp();

    expect(screen.getByLabelText('Battery: 86%')).toBeOnTheScreen();
    expect(screen.getByLabelText('Last seen: Just now')).toBeOnTheScreen();
    expect(screen.getByLabelText('GPS: Within 8 m')).toBeOnTheScreen();
  });

  it('says disconnected without Bluetooth access', async () => {
    await renderApp({
      configurePhone: ({ system }) => system.setPermission('bluetooth', 'denied'),
    });

    expect(screen.getByText('Disconnected')).toBeOnTheScreen();
  });

  it('ages the last seen time while the device is out of range', async () => {
    const app = await renderApp();

    await app.runAction(() => app.phone.device.setAvailable(false), 130_000);

    expect(screen.getByLabelText('Last seen: 2 min ago')).toBeOnTheScreen();
  });

  it('drops a fix that is too old for an alert', async () => {
    const app = await renderApp();

    await app.runAction(() => app.phone.location.loseSignal(), 130_000);

    expect(screen.getByLabelText('GPS: Searching…')).toBeOnTheScreen();
  });
});

describe('call button', () => {
  it('dials the saved emergency number', async () => {
    const app = await renderApp({ profile: { emergencyNumber: '000' } });

    await app.pressButton('Call emergency');

    expect(app.phone.dialer.calls).toMatchObject([{ to: '000', mode: 'dialer' }]);
  });

  it('shows the local number abroad, and says why', async () => {
    await renderApp({ configurePhone: (phone) => (phone.system.regionInfo.networkCountry = 'ES') });

    expect(screen.getByRole('button', { name: 'Call emergency' })).toHaveTextContent(/112/);
    expect(screen.getByText('We’re using the local emergency number, 112.')).toBeOnTheScreen();
  });
});

describe('recipients', () => {
  it('names the emergency number and the contacts on Android', async () => {
    await renderApp({ platform: 'android' });

    expect(screen.getByText('911, Maya and Jon')).toBeOnTheScreen();
  });

  it('omits the emergency number on iOS, where it has no automatic route', async () => {
    await renderApp({ platform: 'ios' });

    expect(screen.getByText('Maya and Jon')).toBeOnTheScreen();
  });

  it('names nobody on an iPhone without internet', async () => {
    const app = await renderApp({ platform: 'ios' });

    await app.runAction(() => app.phone.connectivity.setOnline(false));

    expect(screen.getByText('Nobody can be texted for you')).toBeOnTheScreen();
  });
});

describe('skipped setup steps', () => {
  it.each([
    [/Add a contact/, 'Phone number'],
    [/Add your name/, 'Your name'],
  ])('opens the form behind %s', async (buttonName, expectedField) => {
    const app = await renderApp({ profile: null, contacts: [] });

    await app.pressButton(buttonName);

    expect(screen.getByLabelText(expectedField)).toBeOnTheScreen();
  });
});

describe('test alert', () => {
  async function chooseTestOption(label) {
    const app = await renderApp();
    await app.pressButton(/Test alert/);
    await app.pressButton(label);
    return app;
  }

  it('starts at once on "Start now"', async () => {
    const app = await chooseTestOption('Start now');

    expect(app.getLatestIncident()).toMatchObject({ type: 'test', state: 'countdown' });
  });

  it('counts down the delay of a scheduled test', async () => {
    const app = await chooseTestOption('Start in 10 seconds');

    await app.advanceTime(3000);

    expect(screen.getByText('Test starts in 7 s')).toBeOnTheScreen();
  });

  it('does not start a scheduled test that was cancelled', async () => {
    const app = await chooseTestOption('Start in 10 seconds');

    await app.pressButton('Cancel the test');
    await app.advanceTime(10_000);

    expect(app.getIncidents()).toEqual([]);
  });
});
