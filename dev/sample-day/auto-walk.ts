import type { Runtime } from '@tarnway/frontend/features/runtime';
import type { StandIns } from '../stand-ins/stand-ins';
import { MAIN_TRAIL } from '../terrain/sample-trails';

/**
 * Makes the simulated user set off when a recording or guidance starts, so that the preview moves without the control
 * panel. It does nothing while the clock is stopped, because time and movement are then under manual control.
 */
export function enableAutoWalk({ guidance, recording, routes }: Runtime, { clock, locationProvider }: StandIns): void {
  const isClockRunning = () => clock.store.getState().speedFactor > 0;

  async function walkRoute(routeId: string): Promise<void> {
    const route = await routes.readRoute(routeId);
    if (route) locationProvider.walkLine(route.geometry);
  }

  recording.store.subscribe(({ status }, previousState) => {
    const hasStarted = status !== 'idle' && previousState.status === 'idle';
    const isStanding = locationProvider.store.getState().movement === 'still';
    const isGuiding = guidance.store.getState().status !== 'idle';
    if (hasStarted && isStanding && !isGuiding && isClockRunning()) locationProvider.walkLine(MAIN_TRAIL.geometry);
  });

  guidance.store.subscribe(({ routeId }, previousState) => {
    // A jump to the start of the route would break the track of a recording.
    const isRecording = recording.store.getState().status !== 'idle';
    if (routeId && routeId !== previousState.routeId && !isRecording && isClockRunning()) void walkRoute(routeId);
  });
}
