import { expect, type Locator, type Page } from '@playwright/test';
import { getStateKey } from '../../dev/stand-ins/stand-in-store';
import { ControlPanel } from './control-panel';
import { getStatistic, getVisibleText, tapButton } from './phone';
import { restartApp } from './preview';

/** Starts on the map and ends on Live share, after the first position is sent. Resolves to the link. */
export async function startSharing(phone: Locator, durationLabel = '4 h') {
  await tapButton(phone, 'Live share');
  await phone.getByRole('radio', { name: durationLabel, exact: true }).click();
  await tapButton(phone, 'Start sharing');
  const link = await getVisibleText(phone, /^http:.*\/s\/\w+$/).innerText();
  await new ControlPanel(phone.page()).advanceSeconds(1);
  await expect(getStatistic(phone, 'Last sent')).toContainText('0 s ago');
  return link;
}

export async function stopSharing(phone: Locator) {
  await tapButton(phone, 'Stop sharing');
  await tapButton(phone.getByRole('dialog', { name: 'Stop sharing?' }), 'Stop');
}

/** Starts the app again `durationS` after its process ended, without simulating the time between. */
export async function restartAppAfter(page: Page, durationS: number) {
  await page.evaluate(
    ({ key, durationMs }) => {
      const clock = JSON.parse(localStorage[key]);
      localStorage[key] = JSON.stringify({ ...clock, nowMs: clock.nowMs + durationMs });
    },
    { key: getStateKey('clock'), durationMs: durationS * 1000 },
  );
  await restartApp(page);
}
