import type { Locator } from '@playwright/test';
import { TILE_SERVER_PORT } from '../../dev/ports';
import { expect, test } from '../support/fixtures';
import { downloadArea, getPackRow, getSourceOption, openLayers, startAreaDownload } from '../support/offline-packs';
import { openTab, tapButton } from '../support/phone';
import { importRoute } from '../support/routes';
import { captureState } from './capture-state';

const LONG_NAME = 'Raven Pike, Heron Tarn and the long way round by Larch Wood';

async function scrollToTop(element: Locator) {
  await element.evaluate((node) => node.scrollIntoView());
}

test('layers', async ({ phone, panel }) => {
  await openLayers(phone);
  await expect(getSourceOption(phone, 'USGS Imagery').locator('img')).toBeAttached();
  await captureState(phone, 'layers-empty', { isDense: true });
  await scrollToTop(getSourceOption(phone, 'IGN Spain'));
  await captureState(phone, 'layers-featured-locked');

  await panel.clickButton('Renew subscription');
  await getSourceOption(phone, 'IGN Spain').click();
  await scrollToTop(phone.getByText('covers Spain only'));
  await captureState(phone, 'layers-featured-outside-coverage');

  await tapButton(phone, /^Add source/);
  await phone.getByRole('textbox', { name: 'Name' }).fill('Club map');
  await tapButton(phone, 'Check address');
  await captureState(phone, 'custom-source-error', { isDense: true });
  await phone.getByLabel('Tile address').fill(`http://localhost:${TILE_SERVER_PORT}/tiles/opentopomap/{z}/{x}/{y}`);
  await tapButton(phone, 'Check address');
  await expect(phone.getByText(/^It works/)).toBeVisible();
  await captureState(phone, 'custom-source-preview');
});

test('offline download', async ({ phone, panel }) => {
  await openLayers(phone);
  await tapButton(phone, 'Download area');
  await phone.getByLabel('Area name').fill('Raven Pike');
  await phone.getByLabel('Area name').blur();
  await captureState(phone, 'offline-download', { isDense: true });
  await tapButton(phone, /^Map style/);
  await captureState(phone, 'offline-download-styles');
  await tapButton(phone, 'Close');

  await tapButton(phone, 'Back');
  await tapButton(phone, 'Back');
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: /^Imperial/ }).click();
  await panel.selectOption('Storage', '5 MB free');
  await openLayers(phone);
  await tapButton(phone, 'Download area');
  await phone.getByLabel('Area name').fill(LONG_NAME);
  await captureState(phone, 'offline-download-no-space', { isDense: true });
});

test('packs', async ({ page, phone, panel }) => {
  await panel.clickButton('Renew subscription');
  await openLayers(phone);
  await getSourceOption(phone, 'IGN Aerial').click();
  await downloadArea(phone, 'Heron Tarn');
  await panel.clickButton('Lapse subscription');
  await downloadArea(phone, 'Alder valley');
  await page.route('**/tiles/topplus-open/15/**', (route) => route.fulfill({ status: 403 }));
  await startAreaDownload(phone, LONG_NAME, 15);
  await expect(getPackRow(phone, LONG_NAME)).toContainText('Not finished');
  await panel.selectOption('Network', 'Hanging');
  await startAreaDownload(phone, 'Grey Crag', 15);
  await expect(phone.getByText('didn’t finish downloading')).toBeHidden();
  await scrollToTop(phone.getByText(/BKG.*CyclOSM/));
  await captureState(phone, 'layers-packs', { isDense: true });
  await panel.selectOption('Network', 'Airplane mode');
  await captureState(phone, 'layers-offline');

  await getPackRow(phone, 'Alder valley').click();
  await captureState(phone, 'pack-details', { isDense: true });
  await tapButton(phone, 'Delete');
  await captureState(phone, 'pack-delete');
  await tapButton(phone, 'Keep it');
  await getPackRow(phone, 'Heron Tarn').click();
  await captureState(phone, 'pack-locked');

  await tapButton(phone, 'Close');
  await getPackRow(phone, 'Alder valley').click();
  await tapButton(phone, 'Show on map');
  await captureState(phone, 'map-pack-outline');
});

test('route coverage', async ({ phone }) => {
  await openLayers(phone);
  await downloadArea(phone, 'Alder valley', 14);
  await tapButton(phone, 'Back');
  await importRoute(phone, {
    name: 'Valley traverse',
    segments: [
      [
        [8.34, 46.56],
        [8.37, 46.575],
        [8.42, 46.555],
        [8.45, 46.57],
      ],
    ],
  });
  await captureState(phone, 'route-coverage-map');
  await scrollToTop(phone.getByText('Download along route'));
  await captureState(phone, 'route-coverage-card');
  await tapButton(phone, 'Download along route');
  await captureState(phone, 'corridor-download', { isDense: true });
});
