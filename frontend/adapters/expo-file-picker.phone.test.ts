import { Linking, Platform } from 'react-native';
import { createExpoFilePicker } from './expo-file-picker';

const mockFiles = new Map();
let mockPickedUri = null;

jest.mock('expo-sharing', () => ({}));
jest.mock('expo-file-system', () => ({
  FileMode: { ReadOnly: 'r' },
  Paths: { cache: 'file:///cache', join: (...names) => names.join('/') },
  File: class File {
    static async pickFileAsync() {
      return { canceled: !mockPickedUri, result: mockPickedUri && new File(mockPickedUri) };
    }
    constructor(...names) {
      this.uri = names.join('/');
    }
    get exists() {
      return mockFiles.has(this.uri);
    }
    get size() {
      return mockFiles.get(this.uri).length;
    }
    async copy(destination, options) {
      if (destination.exists && !options?.overwrite) throw new Error('Destination already exists');
      mockFiles.set(destination.uri, mockFiles.get(this.uri));
    }
    async move(destination, options) {
      await this.copy(destination, options);
      mockFiles.delete(this.uri);
    }
    open() {
      // As in FileSystemFile.kt, only plain files and documents of the Storage Access Framework have handles.
      if (!/^file:|\/document\//.test(this.uri)) throw new Error(`File handle is not supported for ${this.uri}`);
      const handle = {
        offset: 0,
        readBytes: (length) => mockFiles.get(this.uri).slice(handle.offset, handle.offset + length),
        close() {},
      };
      return handle;
    }
  },
}));

const BYTES = Uint8Array.of(1, 2, 3, 4, 5);
const PICKED_URI = Platform.select({
  android: 'content://com.android.externalstorage.documents/document/primary%3ADownload%2FDay%201.gpx',
  ios: 'file:///tmp/app.tarnway-Inbox/Day%201.gpx',
});
const INCOMING_URL = Platform.select({
  android: 'content://org.example.mail.provider/attachments/Day%201.gpx?account=1',
  ios: 'file:///Documents/Inbox/Day%201.gpx',
});

/** Resolves to the reported files and the listener of the `url` event. */
async function subscribeWithLaunchUrl(launchUrl, picker = createExpoFilePicker()) {
  const fileOpeners = [];
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(launchUrl);
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  picker.subscribeToIncomingFiles((openFile) => fileOpeners.push(openFile));
  await new Promise((resolve) => setTimeout(resolve));
  return { fileOpeners, emitUrlEvent: addEventListener.mock.lastCall[1] };
}

beforeEach(() => {
  mockFiles.clear();
  mockFiles.set(INCOMING_URL, BYTES);
  mockPickedUri = null;
});

describe('pickFile', () => {
  function pickUri(uri) {
    mockPickedUri = uri;
    mockFiles.set(uri, BYTES);
    return createExpoFilePicker().pickFile();
  }

  it('resolves to null when the user cancels', async () => {
    expect(await createExpoFilePicker().pickFile()).toBeNull();
  });

  it('gives the name, URI and size', async () => {
    expect(await pickUri(PICKED_URI)).toMatchObject({ name: 'Day 1.gpx', uri: PICKED_URI, byteCount: 5 });
  });

  it('reads a range', async () => {
    expect(await (await pickUri(PICKED_URI)).readBytes(3, 10)).toEqual(Uint8Array.of(4, 5));
  });

  it('gives no name for an opaque document id', async () => {
    expect((await pickUri('content://com.android.providers.downloads.documents/document/msf%3A42')).name).toBe('');
  });
});

describe('subscribeToIncomingFiles', () => {
  it('reads the file that launched the app', async () => {
    const { fileOpeners } = await subscribeWithLaunchUrl(INCOMING_URL);
    const file = await fileOpeners[0]();
    expect(file).toMatchObject({ name: 'Day 1.gpx', byteCount: 5 });
    expect(await file.readBytes(1, 2)).toEqual(Uint8Array.of(2, 3));
  });

  it('reads a second file that arrives while the app runs', async () => {
    const { fileOpeners, emitUrlEvent } = await subscribeWithLaunchUrl(INCOMING_URL);
    await (await fileOpeners[0]()).readBytes(0, 5);
    mockFiles.set(INCOMING_URL, Uint8Array.of(9));
    emitUrlEvent({ url: INCOMING_URL });
    expect(await (await fileOpeners[1]()).readBytes(0, 5)).toEqual(Uint8Array.of(9));
  });

  it('removes the Inbox copy on iOS, and leaves the file of another app on Android', async () => {
    const { fileOpeners } = await subscribeWithLaunchUrl(INCOMING_URL);
    await (await fileOpeners[0]()).readBytes(0, 5);
    expect(mockFiles.has(INCOMING_URL)).toBe(Platform.OS === 'android');
  });

  it('ignores a link with the scheme of the app', async () => {
    const { fileOpeners, emitUrlEvent } = await subscribeWithLaunchUrl(null);
    emitUrlEvent({ url: 'tarnway://strava?code=1' });
    expect(fileOpeners).toEqual([]);
  });

  it('ignores a launch file that is no longer accessible', async () => {
    mockFiles.clear();
    expect((await subscribeWithLaunchUrl(INCOMING_URL)).fileOpeners).toEqual([]);
  });

  it('reports the launch file to the first subscription only', async () => {
    const picker = createExpoFilePicker();
    await subscribeWithLaunchUrl(INCOMING_URL, picker);
    expect((await subscribeWithLaunchUrl(INCOMING_URL, picker)).fileOpeners).toEqual([]);
  });
});
