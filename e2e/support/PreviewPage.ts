import type { FrameLocator, JSHandle, Locator, Page } from '@playwright/test';

import type { SettingChanges } from '../../dev/preview/phone/phoneSettings';
import type { Preview } from '../../dev/preview/phone/Preview';
import type { SampleDriverOptions } from '../../dev/preview/phone/saveSampleDriver';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import { waitForPaint } from './waitForPaint';

const PANEL_VIEWPORT = { width: 1440, height: 920 };

export interface OpenOptions extends Partial<PreviewOptions> {
  /** Changes to the sample driver. Null is a fresh install. */
  driver?: SampleDriverOptions | null;
}

/** Drives the preview. `screen` finds elements in the app, with or without the control panel. */
export class PreviewPage {
  readonly page: Page;
  screen: Page | FrameLocator;
  private readonly defaultOptions: Partial<PreviewOptions>;

  constructor(page: Page, defaultOptions: Partial<PreviewOptions>) {
    this.page = page;
    this.screen = page;
    this.defaultOptions = { view: 'app', clock: 'fake', ...defaultOptions };
  }

  async open({ driver = {}, ...overrides }: OpenOptions = {}): Promise<void> {
    const options = { ...this.defaultOptions, ...overrides };
    if (options.view === 'panel') {
      await this.page.setViewportSize(PANEL_VIEWPORT);
      this.screen = this.page.frameLocator('iframe');
    }
    const query = Object.entries(options).map(([name, value]) => [name, String(value)]);
    await this.page.goto(`${process.env.PREVIEW_URL}?${new URLSearchParams(query)}`);
    await this.waitForPreview();
    if (driver)
      await this.evaluate((preview, changes) => preview.loadSampleDriver(changes), driver);
  }

  async reloadPage(): Promise<void> {
    await this.page.reload();
    await this.waitForPreview();
  }

  /** Runs `callback` in the browser, where it sees only its parameters. */
  async evaluate<Result, Argument = undefined>(
    callback: (preview: Preview, argument: Argument) => Result | Promise<Result>,
    argument?: Argument,
  ): Promise<Result> {
    const handle = await this.waitForPreview();
    return handle.evaluate(callback as (preview: Preview) => Result, argument);
  }

  advanceTime(durationMs: number): Promise<void> {
    return this.evaluate((preview, ms) => preview.advanceTime(ms), durationMs);
  }

  changeSettings(changes: SettingChanges): Promise<void> {
    return this.evaluate((preview, settings) => preview.changeSettings(settings), changes);
  }

  restartProcess(downtimeMs = 0): Promise<void> {
    return this.evaluate((preview, ms) => preview.restartProcess(ms), downtimeMs);
  }

  sendCrash(): Promise<void> {
    return this.evaluate(({ phone }) => void phone.device.sendCrash());
  }

  sendSos(): Promise<void> {
    return this.evaluate(({ phone }) => void phone.device.sendSos());
  }

  /** Ignores the screens beneath the current one, which stay in the document. */
  getText(text: string | RegExp): Locator {
    return this.screen.getByText(text).filter({ visible: true }).first();
  }

  getButton(name: string | RegExp): Locator {
    return this.screen.getByRole('button', { name });
  }

  pressButton(name: string | RegExp): Promise<void> {
    return this.getButton(name).click();
  }

  openTab(name: string): Promise<void> {
    return this.screen.getByRole('tab', { name }).click();
  }

  /** Presses the pointer for `durationMs` of the app's time, and leaves it down. */
  async holdButton(name: string | RegExp, durationMs: number): Promise<void> {
    await this.getButton(name).hover();
    await this.page.mouse.down();
    await this.waitForPaint();
    await this.advanceTime(durationMs);
  }

  async releaseButton(): Promise<void> {
    await this.page.mouse.up();
    await this.waitForPaint();
  }

  waitForPaint(): Promise<void> {
    return waitForPaint(this.page);
  }

  private async waitForPreview(): Promise<JSHandle<Preview>> {
    const handle = await this.page.waitForFunction(() => window.preview, null, { timeout: 45_000 });
    return handle as JSHandle<Preview>;
  }
}
