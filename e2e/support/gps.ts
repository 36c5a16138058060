import type { ControlPanel } from './control-panel';

const WALKING_SPEED_MPS = 1.25;

/** Starts at the trailhead. The position moves with `panel.advanceSeconds`, as for the next two. */
export async function walkSampleTrail(panel: ControlPanel, speedMps = WALKING_SPEED_MPS) {
  await panel.setNumber('Walking speed (m/s)', speedMps);
  await panel.clickButton('Walk the sample trail');
}

/** Starts at the beginning of the followed route, or else of the newest one. */
export async function walkStoredRoute(panel: ControlPanel, speedMps = WALKING_SPEED_MPS) {
  await panel.setNumber('Walking speed (m/s)', speedMps);
  await panel.clickButton('Walk the followed or newest route');
}

export async function walkStraight(panel: ControlPanel, bearingDeg: number, speedMps = WALKING_SPEED_MPS) {
  await panel.setNumber('Walking speed (m/s)', speedMps);
  await panel.setNumber('Walking bearing (°)', bearingDeg);
  await panel.clickButton('Walk straight');
}

export async function setGpsOffset(panel: ControlPanel, offsetM: number) {
  await panel.setNumber('Offset to the right (m)', offsetM);
}

export async function setGpsSignal(panel: ControlPanel, signal: 'Good' | 'Weak' | 'Lost') {
  await panel.selectOption('GPS signal', signal);
}

/** Much faster than with the screen on, because nothing renders. */
export async function advanceWithScreenOff(panel: ControlPanel, durationS: number) {
  await panel.setChecked('Screen on', false);
  await panel.advanceSeconds(durationS);
  await panel.setChecked('Screen on', true);
}
