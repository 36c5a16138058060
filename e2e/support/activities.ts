import { readFileSync } from 'node:fs';
import { expect, type Locator } from '@playwright/test';
import { createGpxTrackWriter } from '../../core/formats/gpx-writer';
import type { FilePoint } from '../../core/formats/types';
import { toLatLon } from '../../core/geo/coordinate';
import { computeDistanceM } from '../../core/geo/sphere';
import type { ActivityType } from '../../core/track/types';
import type { SampleTrail } from '../../dev/terrain/sample-trails';
import { getButton, openTab, tapButton } from './phone';
import { pickFile } from './routes';

interface ActivityFixture {
  name: string;
  type: ActivityType;
  points: FilePoint[];
}

const LEVEL_SPEEDS_MPS = { hike: 1.35, run: 3.3, bike: 7, other: 1.35 };

/** An outing on `trail` that slows down and works harder uphill. A ride also has cadence and power. */
export function createTrailActivity({ name, type, geometry }: SampleTrail, startMs: number): ActivityFixture {
  let timeMs = startMs;
  let gradient = 0;
  const points = geometry.map((coordinate, index) => {
    const previous = geometry[index - 1] ?? coordinate;
    const stepM = computeDistanceM(toLatLon(previous), toLatLon(coordinate));
    gradient += 0.12 * ((Number(coordinate[2]) - Number(previous[2])) / (stepM || 1) - gradient);
    timeMs += (1000 * stepM * (1 + 2.5 * Math.abs(gradient + 0.05))) / LEVEL_SPEEDS_MPS[type];
    const effort = Math.tanh(3 * gradient);
    const sensorValues = {
      hr: 132 + 38 * effort,
      cadence: type === 'bike' ? 82 - 16 * effort : null,
      powerW: type === 'bike' ? 180 + 170 * effort : null,
      speedSensor: null,
    };
    return { ...toLatLon(coordinate), ...sensorValues, ele: Number(coordinate[2]), timeMs, segmentIndex: 0 };
  });
  return { name, type, points };
}

/** Starts on any tab, and imports one GPX file that has a track for each activity. */
export async function importActivities(phone: Locator, activities: ActivityFixture[]) {
  const documents = activities.map(({ name, type, points }) => {
    const writer = createGpxTrackWriter({ name, activityType: type });
    return writer.header + writer.formatPoints(points) + writer.footer;
  });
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
