import type { Locator } from '@playwright/test';
import { tapButton } from './phone';

export async function openRouteSearch(phone: Locator) {
  await tapButton(phone, 'Search places and routes');
}

/** Types `placeName` and selects its suggestion. */
export async function searchNearPlace(phone: Locator, placeName: string) {
  await phone.getByRole('searchbox').fill(placeName);
  await tapButton(phone, new RegExp(`^${placeName}`));
}
