// SKELETON
import { createStore } from 'zustand/vanilla';
import type { WaypointsController } from './types';
import type { FeatureContext } from '../feature-context';

export type { WaypointsController };

export async function createWaypointsController(context: FeatureContext) {
  return {
    async wipeData() {},
    store: createStore(() => ({ revision: 0 })),
    subscribeToChanges() {},
  } as unknown as WaypointsController;
}
