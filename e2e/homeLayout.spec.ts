import { LONG_NAMES_DRIVER } from './support/alertActions';
import { expect, testWithFakeGateway as test } from './support/fixtures';
import { changePermissions } from './support/setupActions';

test.use({ viewport: { width: 320, height: 568 } });

for (const [locale, callLabel] of [
  ['en', 'Call emergency'],
  ['es', 'Llamar a emergencias'],
]) {
  test(`many banners leave the call button above the tab bar of a small phone (${locale})`, async ({
    app,
  }) => {
    await app.open({
      driver: { ...LONG_NAMES_DRIVER, profile: { ...LONG_NAMES_DRIVER.profile, locale } },
    });

    await app.changeSettings({ deviceBatteryPct: 12, isLocationPrecise: false, region: 'ES' });
    await changePermissions(app, { sms: 'denied', call: 'denied', notifications: 'denied' });

    await expect(app.getText(/3 permis/)).toBeInViewport();
    const callButton = await app.getButton(callLabel).boundingBox();
    const tabBar = await app.screen.getByRole('tablist').boundingBox();
    expect(callButton.y + callButton.height).toBeLessThanOrEqual(tabBar.y);
  });
}
