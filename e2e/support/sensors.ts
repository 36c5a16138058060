import { expect, type Locator } from '@playwright/test';
import { getButton, openTab, tapButton } from './phone';

export const STRAP_NAME = 'Chest strap 4F2A';
export const BIKE_SENSOR_NAME = 'Bike sensor 91C0';
export const POWER_METER_NAME = 'Pedals 5E10';

export async function openSensors(phone: Locator) {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Sensors/);
}

/** Starts on any tab with no sensor paired, and ends on the Sensors screen. */
export async function scanAndPair(phone: Locator, ...names: string[]) {
  await openSensors(phone);
  await tapButton(phone, 'Scan for sensors');
  for (const name of names) {
    await tapButton(phone, `Pair ${name}`);
    await expect(getButton(phone, `Forget ${name}`)).toBeVisible();
  }
}

/** Starts on any tab with no sensor paired, and ends on the Map tab. */
export async function pairSensors(phone: Locator, ...names: string[]) {
  await scanAndPair(phone, ...names);
  await tapButton(phone, 'Back');
  await openTab(phone, 'Map');
}
