import { customSourceSchema, toMapSource, type CustomSource } from '@tarnway/core/tiles/custom-source';
import { isSourceLocked } from '@tarnway/core/tiles/map-source';
import type { MapSource } from '@tarnway/core/tiles/types';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import * as v from 'valibot';
import { createStoredValue, type CommitWrite } from '../../database/stored-value';
import type { FeatureContext } from '../feature-context';
import { createSourcePreviews } from './source-previews';

interface MapSourcesState {
  customSources: readonly CustomSource[];
  /** The sources of the catalog, then the custom sources. */
  sources: readonly MapSource[];
}

export type MapSourcesController = Awaited<ReturnType<typeof createMapSourcesController>>;

export async function createMapSourcesController({ services, database, settings }: FeatureContext) {
  const catalog = services.tileCatalog;
  const [defaultSource] = catalog.sources;
  const storedSources = createStoredValue<readonly CustomSource[]>(database, 'customMapSources');
  const previews = createSourcePreviews(services);
  const enqueueUpdate = pLimit(1);

  function buildState(customSources: readonly CustomSource[]): MapSourcesState {
    return {
      customSources,
      sources: [...catalog.sources, ...customSources.map((source) => toMapSource(source, catalog))],
    };
  }

  const initialState = buildState((await storedSources.readValue()) ?? []);
  const store = createStore(() => initialState);
  const listCustomSources = () => store.getState().customSources;

  function updateCustomSources(
    update: (current: readonly CustomSource[]) => CustomSource[],
    commitWrite?: CommitWrite,
  ): Promise<void> {
    return enqueueUpdate(async () => {
      const customSources = update(listCustomSources());
      await storedSources.writeValue(customSources, commitWrite);
      store.setState(buildState(customSources));
    });
  }

  function findSource(sourceId: string | null): MapSource | undefined {
    return store.getState().sources.find((source) => source.id === sourceId);
  }

  /** The setting keeps a locked source, so that a renewal brings it back. */
  function getSelectedSource(): MapSource {
    const { mapSourceId, subscriptionActive } = settings.store.getState();
    const source = findSource(mapSourceId);
    return source && !isSourceLocked(source, subscriptionActive) ? source : defaultSource;
  }

  function selectSource(sourceId: string): Promise<void> {
    return settings.updateSettings({ mapSourceId: sourceId });
  }

  /** Resolves to the id of the new source. */
  async function addCustomSource(fields: Omit<CustomSource, 'id'>): Promise<string> {
    const source = v.parse(customSourceSchema, { ...fields, id: services.generateId() });
    await updateCustomSources((current) => [...current, source]);
    return source.id;
  }

  /** The packs of the source stay. */
  async function deleteCustomSource(sourceId: string): Promise<void> {
    await updateCustomSources((current) => current.filter((source) => source.id !== sourceId));
    await previews.deleteThumbnail(sourceId);
  }

  /** Adds the sources of a backup, except those whose id exists. Rejects and adds none if one is invalid. */
  async function restoreCustomSources(candidates: readonly unknown[], commitWrite?: CommitWrite): Promise<void> {
    const restored = v.parse(v.array(customSourceSchema), candidates);
    await updateCustomSources(
      (current) =>
        [...current, ...restored].filter((source, index, all) => all.findIndex(({ id }) => id === source.id) === index),
      commitWrite,
    );
  }

  async function wipeData(): Promise<void> {
    await enqueueUpdate(storedSources.deleteValue);
    store.setState(buildState([]));
    await previews.deleteAllThumbnails();
  }

  return {
    store,
    defaultSource,
    findSource,
    getSelectedSource,
    selectSource,
    listCustomSources,
    addCustomSource,
    deleteCustomSource,
    restoreCustomSources,
    loadThumbnailUri: previews.loadThumbnailUri,
    fetchPreview: previews.fetchPreview,
    wipeData,
  };
}
