import { expect, type Locator, type Page } from '@playwright/test';

import { getButton, openProject } from './projects';

/** Operates the row counter of the seeded project "Winter socks". */
export class CounterPage {
  readonly row: Locator;

  constructor(private readonly page: Page) {
    this.row = page.getByRole('slider');
  }

  async open(): Promise<void> {
    await openProject(this.page, 'Winter socks');
    await this.pressButton(/^Count rows/);
    await expect(this.row).toBeVisible();
  }

  async pressButton(name: string | RegExp): Promise<void> {
    await getButton(this.page, name).click();
  }

  async fillFields(valuesByLabel: Record<string, string>): Promise<void> {
    for (const [name, value] of Object.entries(valuesByLabel)) {
      await this.page.getByRole('textbox', { name, exact: true }).fill(value);
    }
  }

  async setRow(row: string): Promise<void> {
    await this.pressButton('Go to a row');
    await this.fillFields({ Row: row });
    await this.pressButton('Set row');
  }
}
