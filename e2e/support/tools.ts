import type { Locator } from '@playwright/test';
import type { LatLon } from '../../core/geo/types';
import { tapButton } from './phone';

/** Starts on the Map tab. */
export async function openTool(phone: Locator, name: 'Dashboard' | 'Compass' | 'Artificial horizon' | 'GIS tool') {
  await tapButton(phone, 'Tools');
  await tapButton(phone, new RegExp(`^${name}`));
}

/** Ends on the Map tab. */
export async function closeTool(phone: Locator) {
  await tapButton(phone, 'Back');
  await phone.getByRole('heading', { name: 'Tools' }).waitFor();
  await tapButton(phone, 'Back');
}

export function getField(phone: Locator, name: string) {
  return phone.getByRole('textbox', { name, exact: true });
}

export async function selectRadio(phone: Locator, name: string) {
  await phone.getByRole('radio', { name, exact: true }).click();
}

/** Pastes each text into the latitude field of the point with that letter. */
export async function pastePoints(phone: Locator, textsByLetter: Record<string, string>) {
  for (const [letter, text] of Object.entries(textsByLetter)) {
    const field = getField(phone, `Latitude ${letter}`);
    await field.fill(text);
    await field.blur();
  }
}

/** Starts on the Map tab, and ends on the Tools hub. */
export async function saveWaypointWithGisTool(phone: Locator, name: string, { lat, lon }: LatLon) {
  await openTool(phone, 'GIS tool');
  await selectRadio(phone, 'Convert');
  await pastePoints(phone, { A: `${lat}, ${lon}` });
  await tapButton(phone, 'Save as waypoint');
  await getField(phone, 'Name').fill(name);
  await tapButton(phone, 'Save');
  await phone.getByRole('heading', { name: 'GIS tool' }).waitFor();
  await tapButton(phone, 'Back');
}

export function readClipboard(phone: Locator) {
  return phone.page().evaluate(() => navigator.clipboard.readText());
}
