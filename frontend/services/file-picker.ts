import type { Unsubscribe } from './subscription';

/** A file that the user chose or that another app handed over. */
export interface PickedFile {
  name: string;
  /** On a phone, a `file://` or `content://` URI that expo-file-system can copy. Do not store it. */
  uri: string;
  byteCount: number;
  /** Reads from `offset`. The result is shorter than `byteCount` only at the end of the file. */
  readBytes(offset: number, byteCount: number): Promise<Uint8Array>;
}

/** Rejects if the file is gone or the app has no access to it. */
export type OpenIncomingFile = () => Promise<PickedFile>;

export interface FilePicker {
  /** Shows the system picker for any file type. Resolves to null if the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Reports each file of "Open with Tarnway", including the one that launched the app. */
  subscribeToIncomingFiles(listener: (openFile: OpenIncomingFile) => void): Unsubscribe;
}
