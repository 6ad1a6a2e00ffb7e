import { expect, testWithFakeGateway as test } from './support/fixtures';

const TRANSPARENT = 'rgba(0, 0, 0, 0)';

test('shows a divider above the footer only when the content overflows', async ({ app }) => {
  await app.open();
  await app.openTab('Contacts');
  await app.pressButton('Add a contact');
  const footer = app.getButton('Save').locator('..');
  await expect(footer).toHaveCSS('border-top-color', TRANSPARENT);

  await app.page.setViewportSize({ width: 320, height: 568 });

  await expect(footer).not.toHaveCSS('border-top-color', TRANSPARENT);
});
