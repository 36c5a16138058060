import './native-library-mocks.cjs';
import { jest } from '@jest/globals';
import type { FilePoint } from '@tarnway/core/formats/types';
import { createPhoneServices } from '@tarnway/frontend/adapters/phone-services';
import { App } from '@tarnway/frontend/App';
import type { Runtime } from '@tarnway/frontend/features/runtime';
import { createRuntimeLoader, type RuntimeLoader } from '@tarnway/frontend/features/runtime-loader';
import { TabNavigator } from '@tarnway/frontend/navigation/TabNavigator';
import { act, render, screen } from '@testing-library/react-native';
import { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 400 } }, persist() {} };
const STEP_DURATION_MS = 50;
/** Enough for a query, the layout of its result, the map's start and the queries of its overlays. */
const SETTLING_STEP_COUNT = 8;
const PIXEL_PNG_BASE64 =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';

const mountedViews = new WeakSet<object>();

export function listNativeViews() {
  return screen.UNSAFE_root.findAll(({ type }: { type: unknown }) => typeof type === 'string');
}

/** Sends each new view the events that the platform sends after mounting it. */
function emitMountEvents(): void {
  if (screen.isDetached) return;
  for (const view of listNativeViews()) {
    if (mountedViews.has(view)) continue;
    mountedViews.add(view);
    view.props.onLayout?.(LAYOUT_EVENT);
    view.props.onMapReady?.();
  }
}

/** Runs `action`, and advances Jest's fake timers until it has finished and the screen has rendered its result. */
export async function runAndSettle<Result>(action: () => Result | Promise<Result>): Promise<Result> {
  let isPending = true;
  let result!: Promise<Result>;
  await act(async () => {
    result = Promise.resolve(action()).finally(() => (isPending = false));
  });
  for (let stepCount = 0; stepCount < SETTLING_STEP_COUNT; stepCount += isPending ? 0 : 1) {
    await act(async () => {
      emitMountEvents();
      await jest.advanceTimersByTimeAsync(STEP_DURATION_MS);
    });
  }
  return result;
}

function writeCacheFile(name: string, content: string): File {
  const file = new File(Paths.cache, name);
  file.write(content);
  return file;
}

/** Starts the features on the production adapters, with an empty database. Every request gets a tile image. */
export function startPhoneRuntime(): Promise<Runtime> {
  const { uri } = writeCacheFile('asset', '');
  jest.spyOn(Asset.prototype, 'downloadAsync').mockImplementation(async function (this: Asset) {
    return Object.assign(this, { downloaded: true, localUri: uri });
  });
  jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(true);
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({} as never);
  globalThis.fetch = async () => new Response(Buffer.from(PIXEL_PNG_BASE64, 'base64'));
  const loadRuntime: RuntimeLoader = createRuntimeLoader(createPhoneServices(() => loadRuntime()));
  return loadRuntime();
}

/** Renders the whole UI, and resolves to the navigation object of its stack. */
export async function renderPhoneApp(runtime: Runtime) {
  const loadRuntime = async () => runtime;
  render(
    <SafeAreaProvider initialMetrics={PHONE_METRICS}>
      <App loadRuntime={loadRuntime} />
    </SafeAreaProvider>,
  );
  await runAndSettle(loadRuntime);
  return screen.UNSAFE_getByType(TabNavigator).props.navigation;
}

/** Makes the system's file picker return a file with `content` the next time that it opens. */
export function setPickedFile(content: string): void {
  const file = writeCacheFile('picked.gpx', content);
  jest.spyOn(File, 'pickFileAsync').mockResolvedValueOnce({ canceled: false, result: file } as never);
}

/** Delivers one fix to the background location task. */
export async function emitLocation({ lat, lon, ele }: FilePoint): Promise<void> {
  const [taskName, executeTask] = jest.mocked(defineTask).mock.lastCall!;
  const coords = {
    latitude: lat,
    longitude: lon,
    altitude: ele,
    accuracy: 4,
    altitudeAccuracy: 4,
    speed: 3,
    heading: 60,
  };
  await executeTask({
    data: { locations: [{ coords, timestamp: Date.now() }] },
    error: null,
    executionInfo: { taskName, eventId: 'event' },
  });
}
