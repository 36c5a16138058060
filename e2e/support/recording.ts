import { expect, type Locator } from '@playwright/test';
import type { ControlPanel } from './control-panel';
import { advanceWithScreenOff, walkSampleTrail } from './gps';
import { getButton, openTab, tapButton } from './phone';

interface SaveOptions {
  name?: string;
  type?: 'Hike' | 'Run' | 'Bike' | 'Other';
}

export async function startRecording(phone: Locator) {
  await tapButton(phone, 'Record');
  await expect(getButton(phone, 'Pause')).toBeVisible();
}

/** A collapsed panel shows Stop only while the recording is paused. */
export async function openStopSheet(phone: Locator) {
  if (!(await getButton(phone, 'Stop').isVisible())) await tapButton(phone, 'Pause');
  await tapButton(phone, 'Stop');
  return phone.getByRole('dialog', { name: 'Save your activity' });
}

/** Ends on Activity detail. */
export async function saveRecording(phone: Locator, { name, type }: SaveOptions = {}) {
  const sheet = await openStopSheet(phone);
  if (name) await sheet.getByLabel('Name').fill(name);
  if (type) await sheet.getByRole('radio', { name: type }).click();
  await tapButton(sheet, 'Save');
  await expect(sheet).toBeHidden();
}

/** Records the beginning of the sample trail from any tab, and ends on Activity detail. */
export async function recordActivity(
  phone: Locator,
  panel: ControlPanel,
  { durationS = 120, speedMps, ...saveOptions }: SaveOptions & { durationS?: number; speedMps?: number } = {},
) {
  await openTab(phone, 'Map');
  await startRecording(phone);
  await walkSampleTrail(panel, speedMps);
  await advanceWithScreenOff(panel, durationS);
  await panel.clickButton('Stand still');
  await saveRecording(phone, saveOptions);
}
