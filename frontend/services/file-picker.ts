import type { ByteSource } from '@tarnway/core/formats/types';
import type { StoragePath } from './file-storage';
import type { Unsubscribe } from './subscription';

/** Holds the app's copy of the latest incoming file. */
export const INCOMING_FILE_PATH: StoragePath = 'cache/incoming-file';

/** A file that the user chose or that another app handed over. */
export interface PickedFile extends ByteSource {
  /** Empty if Android does not reveal it. */
  name: string;
  /** On a phone, a `file://` or `content://` URI that expo-file-system can copy. Do not store it. */
  uri: string;
}

/** Rejects if the file is gone or the app has no access to it. */
export type OpenIncomingFile = () => Promise<PickedFile>;

export interface FilePicker {
  /** Shows the system picker for any file type. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Reports each file of "Open with Tarnway", including the one that launched the app. */
  subscribeToIncomingFiles(listener: (openFile: OpenIncomingFile) => void): Unsubscribe;
}
