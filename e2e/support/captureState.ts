import { captureVariants } from './captureVariants';
import { expect, testWithFakeGateway } from './fixtures';
import type { OpenOptions, PreviewPage } from './PreviewPage';

interface ScreenState extends Pick<OpenOptions, 'platform' | 'driver'> {
  arrange?: (app: PreviewPage) => Promise<unknown>;
  /** English name of a button that opens a confirmation sheet. It is pressed after `arrange`. */
  confirmationButton?: string;
  /** English text that shows that the state was reached. */
  expectedText: string | RegExp;
}

export const test = testWithFakeGateway;

function switchToSpanish(app: PreviewPage): Promise<void> {
  return app.evaluate(async ({ runtime, phone }) => {
    const isLoaded = runtime.appStore.getState().storageStatus === 'ready';
    if (isLoaded && phone.secureStore.isAvailable)
      await runtime.settings.saveProfile({ locale: 'es' });
    else await runtime.i18n.changeLanguage('es');
  });
}

/** A confirmation keeps the language in which it was opened. Its last button closes it. */
async function reopenConfirmationInSpanish(app: PreviewPage, buttonName: string): Promise<void> {
  const closeButton = app.screen.getByRole('button').last();
  await closeButton.click();
  // Unlike a locator, a handle still finds the button after its name is translated.
  const openButton = await app.getButton(buttonName).elementHandle();
  await switchToSpanish(app);
  await openButton.click();
  // A trial click waits until the sheet has stopped moving.
  await closeButton.click({ trial: true });
}

/** Returns the body of a test that captures one state of the app. */
export function captureState({
  arrange,
  confirmationButton,
  expectedText,
  ...openOptions
}: ScreenState) {
  return async ({ app }: { app: PreviewPage }): Promise<void> => {
    await app.open(openOptions);
    await arrange?.(app);
    if (confirmationButton) await app.pressButton(confirmationButton);
    await expect(app.getText(expectedText)).toBeVisible();

    await captureVariants(app.page, () =>
      confirmationButton
        ? reopenConfirmationInSpanish(app, confirmationButton)
        : switchToSpanish(app),
    );
  };
}
