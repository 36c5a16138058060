import { expect, type Locator, type Page } from '@playwright/test';

/** Operates the preview's control panel, as a developer does by hand. */
export class ControlPanel {
  readonly root: Locator;

  constructor(page: Page) {
    this.root = page.getByRole('complementary', { name: 'Control panel' });
  }

  getControl(label: string) {
    return this.root.getByLabel(label, { exact: true });
  }

  getLogEntries(label: string) {
    return this.getControl(label).getByRole('listitem');
  }

  async selectOption(label: string, optionLabel: string) {
    await this.getControl(label).selectOption({ label: optionLabel });
  }

  async setChecked(label: string, isChecked: boolean) {
    await this.getControl(label).setChecked(isChecked);
  }

  async setNumber(label: string, value: number) {
    await this.getControl(label).fill(String(value));
  }

  /** Resolves when the button's work has finished. */
  async clickButton(name: string) {
    const button = this.root.getByRole('button', { name, exact: true });
    await button.click({ timeout: 0 });
    await expect(button).toBeEnabled({ timeout: 0 });
  }

  async advanceSeconds(durationS: number) {
    await this.setNumber('Seconds to advance', durationS);
    await this.clickButton('Advance time');
  }

  async countRows(tableName: string) {
    await this.clickButton('Count rows');
    const entry = this.getLogEntries('Row counts').filter({ hasText: new RegExp(`^${tableName}:`) });
    return Number((await entry.innerText()).split(':')[1]);
  }
}
