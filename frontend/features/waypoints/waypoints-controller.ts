import type { Waypoint } from '@tarnway/core/route/types';
import { t } from 'i18next';
import { createStore } from 'zustand/vanilla';
import { createWaypointRepository } from '../../database/waypoint-repository';
import type { FeatureContext } from '../feature-context';
import type { WaypointsController } from './types';

export async function createWaypointsController({
  services,
  database,
  toasts,
}: FeatureContext): Promise<WaypointsController> {
  const repository = createWaypointRepository(database);
  const store = createStore(() => ({ revision: 0 }));

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
  }

  async function insertWaypoint(waypoint: Waypoint): Promise<void> {
    await repository.insertWaypoint(waypoint);
    incrementRevision();
  }

  return {
    store,
    incrementRevision,
    listWaypoints: repository.listWaypoints,
    listRouteWaypoints: repository.listRouteWaypoints,
    readWaypoint: repository.readWaypoint,
    async createWaypoint(waypoint) {
      const id = services.generateId();
      await insertWaypoint({ ...waypoint, id });
      return id;
    },
    async updateWaypoint(waypoint) {
      await repository.updateWaypoint(waypoint);
      incrementRevision();
    },
    async deleteWaypoint(waypointId) {
      const waypoint = await repository.readWaypoint(waypointId);
      if (!waypoint) return;
      await repository.deleteWaypoint(waypointId);
      incrementRevision();
      toasts.showToast({
        message: t('waypoints.deleted'),
        action: { label: t('common.actions.undo'), onPress: () => insertWaypoint(waypoint) },
      });
    },
    async wipeData() {
      await repository.deleteAllWaypoints();
      incrementRevision();
    },
  };
}
