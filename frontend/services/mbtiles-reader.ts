import type { PickedFile } from './file-picker';
import type { SqlDriver } from './sql-driver';

interface MbtilesDatabase extends SqlDriver {
  closeDatabase(): Promise<void>;
}

/** An MBTiles file is an SQLite database. */
export interface MbtilesReader {
  /** Opens a private copy of `file`. Only one can be open at a time. */
  openDatabase(file: PickedFile): Promise<MbtilesDatabase>;
}
