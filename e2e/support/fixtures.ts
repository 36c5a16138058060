import { test as baseTest, expect, type Locator } from '@playwright/test';
import { ControlPanel } from './control-panel';
import { getPhone, openPreview, type StandInState } from './preview';

interface Fixtures {
  standInState: StandInState;
  /** The phone frame of a fresh install. The test fails if the page has an uncaught error. */
  phone: Locator;
  panel: ControlPanel;
}

export const test = baseTest.extend<Fixtures>({
  standInState: [{}, { option: true }],
  phone: async ({ page, standInState }, use) => {
    const pageErrors: Error[] = [];
    page.on('pageerror', (error) => pageErrors.push(error));
    await openPreview(page, standInState);
    await use(getPhone(page));
    expect(pageErrors).toEqual([]);
  },
  panel: ({ phone }, use) => use(new ControlPanel(phone.page())),
});

export { expect };
