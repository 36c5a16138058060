import pLimit from 'p-limit';
import { useState } from 'react';
import { filterLiveValueIds, type LiveValueId } from '../../components/live-values/definitions';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';

export type DashboardTiles = ReturnType<typeof useDashboardTiles>;

export function useDashboardTiles() {
  const { settings, toasts } = useRuntime();
  const [storedIds] = useSetting('dashboardTiles');
  // Each edit starts from the saved result of the previous one, so that quick taps lose nothing.
  const [enqueueEdit] = useState(() => pLimit(1));

  function editTiles(editIds: (ids: LiveValueId[]) => LiveValueId[]): void {
    enqueueEdit(() => {
      const ids = filterLiveValueIds(settings.store.getState().dashboardTiles);
      return settings.updateSettings({ dashboardTiles: editIds(ids) });
    }).catch(toasts.showError);
  }

  function moveTile(id: LiveValueId, offset: -1 | 1): void {
    editTiles((ids) => {
      const targetIndex = Math.max(0, ids.indexOf(id) + offset);
      const otherIds = ids.filter((otherId) => otherId !== id);
      return [...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)];
    });
  }

  return {
    ids: filterLiveValueIds(storedIds),
    addTile: (id: LiveValueId) => editTiles((ids) => [...ids, id]),
    removeTile: (id: LiveValueId) => editTiles((ids) => ids.filter((otherId) => otherId !== id)),
    moveTile,
  };
}
