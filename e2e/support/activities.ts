import { readFileSync } from 'node:fs';
import { expect, type Locator } from '@playwright/test';
import type { FilePoint } from '../../core/formats/types';
import type { ActivityType } from '../../core/track/types';
import { formatTrackGpx } from '../../dev/testing/generate-track';
import { getButton, openTab, tapButton } from './phone';
import { pickFile } from './routes';

interface ActivityFixture {
  name: string;
  type: ActivityType;
  points: FilePoint[];
}

/** Starts on any tab, and imports one GPX file that has a track for each activity. */
export async function importActivities(phone: Locator, activities: ActivityFixture[]) {
  const documents = activities.map(({ name, type, points }) => formatTrackGpx(points, name, type));
  await openTab(phone, 'Routes');
  await pickFile(phone, 'Import', 'activities.gpx', documents.join('').replace(/<\/gpx>.*?<trk>/gs, '<trk>'));
  await phone.getByRole('radio', { name: 'Past activity' }).click();
  await tapButton(phone, /^Save (\d+ )?activit/);
  await expect(phone.getByText(/^(Activity|\d+ activities) saved$/)).toBeVisible({ timeout: 60_000 });
}

export function getActivityCard(phone: Locator, name: string) {
  return getButton(phone, new RegExp(`^${name} `));
}

/** Drags horizontally through the middle of `target`, between two fractions of its width. */
export async function dragAcross(target: Locator, startFraction: number, endFraction: number) {
  await target.hover();
  const { x, y, width, height } = (await target.boundingBox())!;
  const { mouse } = target.page();
  await mouse.move(x + startFraction * width, y + height / 2);
  await mouse.down();
  await mouse.move(x + endFraction * width, y + height / 2, { steps: 8 });
  await mouse.up();
}

/** Taps a button that opens the share sheet, and resolves to the shared file. */
export async function shareFile(scope: Locator, buttonName: string | RegExp) {
  const downloadEvent = scope.page().waitForEvent('download');
  await tapButton(scope, buttonName);
  const download = await downloadEvent;
  return { name: download.suggestedFilename(), bytes: readFileSync(await download.path()) };
}
