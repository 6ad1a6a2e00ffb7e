import { expect, type Locator } from '@playwright/test';

import type { PreviewPage } from './PreviewPage';

/** The control panel of a preview that was opened with `view: 'panel'`. */
export class ControlPanel {
  private readonly app: PreviewPage;

  constructor(app: PreviewPage) {
    this.app = app;
  }

  getCard(title: string): Locator {
    return this.app.page.getByRole('region', { name: title, exact: true });
  }

  getControl(role: 'button' | 'combobox' | 'radio' | 'switch' | 'textbox', name: string): Locator {
    return this.app.page.getByRole(role, { name, exact: true });
  }

  /** The inbox's entries that contain every one of `texts`. */
  getInboxEntries(...texts: string[]): Locator {
    const entries = this.getCard('Inbox').getByRole('listitem');
    return texts.reduce((locator, hasText) => locator.filter({ hasText }), entries);
  }

  pressButton(name: string): Promise<void> {
    return this.getControl('button', name).click();
  }

  async loadSampleDriver(): Promise<void> {
    await this.pressButton('Load sample driver');
    await expect(this.app.getText('You’re protected')).toBeVisible();
    await expect(this.getControl('button', 'Load sample driver')).toBeEnabled();
  }

  async sendRawPacket(hex: string): Promise<void> {
    await this.getControl('textbox', 'Raw packet').fill(hex);
    await this.pressButton('Send');
  }
}
