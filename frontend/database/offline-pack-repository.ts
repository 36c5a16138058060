import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { eq, sql } from 'drizzle-orm';
import type { Database } from './database';
import { offlinePacks } from './schema/offline-packs';

type PackRow = OfflinePack & { isHidden: boolean };

export type OfflinePackRepository = ReturnType<typeof createOfflinePackRepository>;

export function createOfflinePackRepository({ runQuery }: Database) {
  const hasId = (packId: string) => eq(offlinePacks.id, packId);
  return {
    /** In order of creation. */
    async listPacks(): Promise<{ pack: OfflinePack; isHidden: boolean }[]> {
      const rows = await runQuery((connection) =>
        connection
          .select()
          .from(offlinePacks)
          .orderBy(sql`rowid`),
      );
      return rows.map(({ isHidden, ...pack }) => ({ pack, isHidden }));
    },
    async insertPack(row: PackRow): Promise<void> {
      await runQuery((connection) => connection.insert(offlinePacks).values(row));
    },
    async updatePack(packId: string, changes: Partial<PackRow>): Promise<void> {
      await runQuery((connection) => connection.update(offlinePacks).set(changes).where(hasId(packId)));
    },
    async deletePack(packId: string): Promise<void> {
      await runQuery((connection) => connection.delete(offlinePacks).where(hasId(packId)));
    },
  };
}
