import { isSourceLocked } from '@tarnway/core/tiles/map-source';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

export function useMapSources() {
  const { mapSources, settings } = useRuntime();
  const sources = useStoreValue(mapSources.store, (state) => state.sources);
  const { mapSourceId, subscriptionActive } = useStoreValue(settings.store, (state) => state);
  return {
    sources,
    subscriptionActive,
    selectedSource: mapSources.getSelectedSource(),
    /** The user's choice, if a lapsed subscription has replaced it with the default source. */
    lockedSelection: sources.find((source) => source.id === mapSourceId && isSourceLocked(source, subscriptionActive)),
    packSources: sources.filter((source) => source.allowsPacks && !isSourceLocked(source, subscriptionActive)),
  };
}
