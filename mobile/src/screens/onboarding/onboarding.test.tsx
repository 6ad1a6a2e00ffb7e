import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/renderApp';
import { settings } from '../../i18n/en/settings';

const getHeading = (name) => screen.getByRole('heading', { name });

async function resumeAtStep(onboardingStep) {
  const app = await renderApp({ profile: null, contacts: [], isPaired: false });
  await app.runAction(() => app.runtime.settings.savePreferences({ onboardingStep }));
  await app.restartProcess();
  return app;
}

function typeText(app, label, text) {
  return app.runAction(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

describe('Welcome', () => {
  it('opens the emergency dialer before any setup', async () => {
    const app = await renderApp({ isFreshInstall: true });

    await app.pressButton('Call emergency');

    expect(app.phone.dialer.calls).toMatchObject([{ to: '911', mode: 'dialer' }]);
  });

  it('says that the server deletion is pending', async () => {
    const app = await renderApp();
    await app.runAction(() => app.phone.connectivity.setOnline(false));

    await app.runAction(() => app.runtime.deleteAllData());
    await app.restartProcess();

    expect(screen.getByText(settings.serverDeletion.title)).toBeOnTheScreen();
  });

  it('follows the language of the phone', async () => {
    await renderApp({ isFreshInstall: true, locale: 'es-MX' });

    expect(screen.getByRole('button', { name: 'Empezar' })).toBeOnTheScreen();
  });
});

describe('step navigation', () => {
  it('resumes at the same step after a restart', async () => {
    const app = await resumeAtStep('pairing');
    await app.pressButton('Skip');

    await app.restartProcess();

    expect(screen.getByRole('progressbar', { name: 'Step 3 of 5' })).toBeOnTheScreen();
  });

  it("shows an iPhone's limits also when the permissions are skipped", async () => {
    const app = await renderApp({ platform: 'ios', isFreshInstall: true });
    await app.pressButton('Get started');

    await app.pressButton('Skip');

    expect(getHeading('About your iPhone')).toBeOnTheScreen();
  });

  it('goes back from a resumed step', async () => {
    const app = await resumeAtStep('contact');

    await app.pressButton('Back');

    expect(getHeading('Who should they look for?')).toBeOnTheScreen();
  });

  it('opens on Home after the last step, also after a restart', async () => {
    const app = await resumeAtStep('test');

    await app.pressButton('Skip');
    await app.restartProcess();

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });
});

describe('pairing step', () => {
  it('does not scan beneath a later step', async () => {
    const app = await resumeAtStep('profile');

    expect(app.phone.ble.isScanning()).toBe(false);
  });

  it('shows the paired device when the driver returns to it', async () => {
    const app = await resumeAtStep('pairing');
    await app.pressButton(/Mileflare 4F21/);
    await app.pressButton('Continue');

    await app.pressButton('Back');

    expect(getHeading('Device paired')).toBeOnTheScreen();
  });

  it('keeps the paired device while searching for a replacement', async () => {
    const app = await resumeAtStep('pairing');
    await app.pressButton(/Mileflare 4F21/);

    await app.pressButton('Pair a different device');

    expect(screen.getByText('Mileflare 4F21 stays paired for now')).toBeOnTheScreen();
    expect(app.phone.device.isSubscribed()).toBe(true);
  });
});

describe('form steps', () => {
  it('previews the message as the driver types', async () => {
    const app = await resumeAtStep('profile');

    await typeText(app, 'Your name', 'Dana Reyes');

    expect(screen.getByText(/Driver: Dana Reyes/)).toBeOnTheScreen();
  });

  it('stays on the profile while the name is empty', async () => {
    const app = await resumeAtStep('profile');

    await app.pressButton('Continue');

    expect(getHeading('Who should they look for?')).toBeOnTheScreen();
  });

  it('asks before skipping typed text', async () => {
    const app = await resumeAtStep('contact');
    await typeText(app, 'Name', 'Maya');

    await app.pressButton('Skip');

    expect(getHeading('Skip without saving?')).toBeOnTheScreen();
  });

  it('does not ask about a skipped form again when setup ends', async () => {
    const app = await resumeAtStep('contact');
    await typeText(app, 'Name', 'Maya');
    await app.pressButton('Skip');
    await app.pressButton('Skip this step');

    await app.pressButton('Skip');

    expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
  });

  it('edits the saved contact when the driver returns to that step', async () => {
    const app = await resumeAtStep('contact');
    await typeText(app, 'Name', 'Maya');
    await typeText(app, 'Phone number', '(202) 555-0143');
    await app.pressButton('Continue');
    await app.pressButton('Back');

    await typeText(app, 'Name', 'Maya Reyes');
    await app.pressButton('Continue');

    expect(app.runtime.appStore.getState().contacts).toMatchObject([
      { name: 'Maya Reyes', phoneE164: '+12025550143' },
    ]);
  });
});

describe('test step', () => {
  it('shows the wait of a delayed test on Home', async () => {
    const app = await resumeAtStep('test');

    await app.pressButton('Run a test alert');
    await app.pressButton('Start in 10 seconds');

    expect(screen.getByText('Test starts in 10 s')).toBeOnTheScreen();
  });
});
