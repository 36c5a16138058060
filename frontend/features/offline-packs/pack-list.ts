import type { OfflinePack, PackProgress } from '@tarnway/core/tiles/pack';
import { createStore } from 'zustand/vanilla';
import type { OfflinePackRepository } from '../../database/offline-pack-repository';
import { ignoreDiskFull } from '../errors/ignore-disk-full';

interface PackListState {
  /** In order of creation, which is also the order of the download queue. */
  packs: readonly OfflinePack[];
  /** Grows with each change except the progress of a running download. */
  revision: number;
}

export type PackList = ReturnType<typeof createPackList>;

/** The visible packs, in memory. */
export function createPackList(repository: OfflinePackRepository, initialPacks: readonly OfflinePack[]) {
  const store = createStore<PackListState>(() => ({ packs: initialPacks, revision: 0 }));
  const getPacks = () => store.getState().packs;

  function setPacks(packs: readonly OfflinePack[]): void {
    store.setState(({ revision }) => ({ packs, revision: revision + 1 }));
  }

  function applyChanges(packId: string, changes: Partial<OfflinePack>): OfflinePack[] {
    return getPacks().map((pack) => (pack.id === packId ? { ...pack, ...changes } : pack));
  }

  /** Publishes at once, also on a full disk: a stale row only makes the next download count the files again. */
  function updateStatus(packId: string, changes: Partial<OfflinePack>): Promise<void> {
    // The write is queued first, because a store listener can make the next change.
    const write = repository.updatePack(packId, changes).catch(ignoreDiskFull);
    setPacks(applyChanges(packId, changes));
    return write;
  }

  async function renamePack(packId: string, name: string): Promise<void> {
    await repository.updatePack(packId, { name });
    setPacks(applyChanges(packId, { name }));
  }

  return {
    store,
    getPacks,
    updateStatus,
    renamePack,
    findPack: (packId: string) => getPacks().find((pack) => pack.id === packId),
    addPack: (pack: OfflinePack) => setPacks([...getPacks(), pack]),
    removePacks: (packIds: readonly string[]) => setPacks(getPacks().filter((pack) => !packIds.includes(pack.id))),
    publishProgress: (packId: string, progress: PackProgress) =>
      store.setState({ packs: applyChanges(packId, progress) }),
    saveProgress: (packId: string, progress: PackProgress) =>
      repository.updatePack(packId, progress).catch(ignoreDiskFull),
  };
}
