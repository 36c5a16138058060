import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import { test } from '../support/fixtures';
import { advanceWithScreenOff, walkSampleTrail } from '../support/gps';
import { startSharing } from '../support/live-share';
import { tapButton } from '../support/phone';
import { startRecording } from '../support/recording';
import { followRoute, importRoute, toRouteFixture } from '../support/routes';
import { pairSensors, STRAP_NAME } from '../support/sensors';
import { captureState } from './capture-state';

test('recording, following and sharing at once', async ({ phone, panel }) => {
  await pairSensors(phone, STRAP_NAME);
  await startSharing(phone);
  await tapButton(phone, 'Back');
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await followRoute(phone);
  await startRecording(phone);
  await walkSampleTrail(panel);
  await advanceWithScreenOff(panel, 60);
  await tapButton(phone, 'Show more');
  await captureState(phone, 'outing-expanded', { isDense: true });
  await tapButton(phone, 'Pause');
  await tapButton(phone, /^Pause navigation/);
  await captureState(phone, 'outing-overnight', { isDense: true });
  await tapButton(phone, 'Stop');
  await captureState(phone, 'outing-stop', { isDense: true });
});
