import type { Locator } from '@playwright/test';

export function getButton(scope: Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

/** Covered screens stay in the DOM, so a text query must skip hidden elements. */
export function getVisibleText(scope: Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export async function tapButton(scope: Locator, name: string | RegExp) {
  await getButton(scope, name).click();
}

export async function openTab(phone: Locator, name: 'Map' | 'Activities' | 'Routes' | 'Settings') {
  await phone.getByRole('tab', { name }).click();
}

/** Finds a `Statistic` or `StatisticTile` by its label. */
export function getStatistic(scope: Locator, label: string) {
  return scope.getByRole('group', { name: new RegExp(`^${label}:`) });
}
