import {
  emitLocation,
  listNativeViews,
  renderPhoneApp,
  runAndSettle,
  setPickedFile,
  startPhoneRuntime,
} from '@tarnway/dev/testing/phone/phone-app';
import { formatTrackGpx, generateTrackPoints } from '@tarnway/dev/testing/generate-track';
import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, DeviceEventEmitter, Keyboard, Platform, StyleSheet } from 'react-native';

const POINTS = generateTrackPoints(400);
const TEXT_VIEW_TYPES = ['Text', 'TextInput'];

/** For each screen: text that only its loaded content has, and the navigation parameter that it needs. */
const TAB_SCREENS = [
  ['Map', 'Record'],
  ['Activities', 'Morning run'],
  ['Routes', 'Ridge route'],
  ['Settings', 'Units'],
];
const STACK_SCREENS = [
  ['ActivityDetail', 'Morning run', 'activityId'],
  ['ActivityMap', 'Morning run', 'activityId'],
  ['ActivityTrim', '6:39', 'activityId'],
  ['ActivityShare', 'Morning run', 'activityId'],
  ['RouteDetail', 'Spring', 'routeId'],
  ['RouteMap', 'Ridge route', 'routeId'],
  ['RouteSearch', /near me/i, null],
  ['Waypoints', 'Spring', null],
  ['WaypointEdit', 'Ridge route', 'waypointId'],
  ['Layers', 'OpenTopoMap', null],
  ['CustomMapSource', 'Preview', null],
  ['OfflineDownload', 'Tiles', null],
  ['Terrain', 'Ridge route', 'routeId'],
  ['LiveShare', '24 h', null],
  ['Sensors', 'Chest strap', null],
  ['UploadSites', 'Sicami', null],
  ['StravaLink', /callback domain/i, null],
  ['Tools', 'UTM', null],
  ['Dashboard', 'Elevation', null],
  ['DashboardEdit', 'Elevation', null],
  ['Compass', 'Spring', 'waypointId'],
  ['Horizon', '6°', null],
  ['GisTool', '46.5, 8.5', null],
  ['About', /1\.0\.0/, null],
];

let runtime;
let navigation;
let ids;

async function previewFile(trackName) {
  setPickedFile(formatTrackGpx(POINTS, trackName));
  await runAndSettle(runtime.fileImport.pickFile);
}

async function importTrack(trackName, target) {
  await previewFile(trackName);
  const result = await runAndSettle(() => {
    runtime.fileImport.selectTarget(target);
    return runtime.fileImport.saveSelection();
  });
  return result.ids[0];
}

async function storeSampleData() {
  const activityId = await importTrack('Morning run', 'activity');
  const routeId = await importTrack('Ridge route', 'route');
  const { lat, lon } = POINTS[300];
  const [waypoint] = await runAndSettle(async () => {
    await runtime.settings.updateSettings({ subscriptionActive: true });
    await runtime.sensors.pairSensor({ id: 'strap', type: 'hr', name: 'Chest strap' });
    await runtime.waypoints.createWaypoint({ lat, lon, routeId, name: 'Spring', kind: 'water', note: '' });
    return runtime.waypoints.listWaypoints();
  });
  return { activityId, routeId, waypointId: waypoint.id };
}

function openScreen(name, parameters) {
  return runAndSettle(() => navigation.navigate(name, parameters));
}

function pressButton(name) {
  return runAndSettle(() => fireEvent.press(screen.getByRole('button', { name })));
}

async function recordWalk() {
  await runAndSettle(async () => {
    await runtime.recording.startRecording();
    for (const point of POINTS.slice(1, 30)) {
      await jest.advanceTimersByTimeAsync(1000);
      await emitLocation(point);
    }
  });
}

/** Lists what a browser tolerates and a phone does not: text outside `Text`, and an SVG path that cannot be parsed. */
function listInvalidViews() {
  return listNativeViews().flatMap(({ type, props, children }) => {
    const unwrappedTexts = TEXT_VIEW_TYPES.includes(type) ? [] : children.filter((child) => typeof child === 'string');
    const invalidPaths = /NaN|Infinity|undefined/.test(props.d ?? '') ? [props.d] : [];
    return [...unwrappedTexts, ...invalidPaths].map((content) => `${type}: ${content}`);
  });
}

function expectValidScreen(expectedText) {
  expect(listInvalidViews()).toEqual([]);
  expect(screen.queryAllByText(expectedText).length).toBeGreaterThan(0);
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(console, 'error');
  runtime = await startPhoneRuntime();
  ids = await storeSampleData();
});

beforeEach(async () => {
  navigation = await renderPhoneApp(runtime);
  await runAndSettle(() => emitLocation(POINTS[0]));
});

afterEach(async () => {
  await runAndSettle(async () => {
    runtime.fileImport.closeFile();
    runtime.subscription.closePaywall();
    await runtime.guidance.stopGuidance();
    await runtime.recording.discardRecording();
  });
  const loggedErrors = console.error.mock.calls;
  console.error.mockClear();
  expect(loggedErrors).toEqual([]);
});

describe('with the production adapters', () => {
  it.each(TAB_SCREENS)('renders the tab %s', async (name, expectedText) => {
    await openScreen('Tabs', { screen: name });

    expectValidScreen(expectedText);
  });

  it.each(STACK_SCREENS)('renders the screen %s', async (name, expectedText, idName) => {
    await openScreen(name, idName ? { [idName]: ids[idName] } : undefined);

    expectValidScreen(expectedText);
  });

  it('renders the screen FileImport', async () => {
    await previewFile('Evening run');

    expectValidScreen('Evening run');
  });

  it('has no screen that the tests above omit', () => {
    const testedNames = ['Tabs', 'FileImport', ...STACK_SCREENS.map(([name]) => name)];

    expect(new Set(navigation.getState().routeNames)).toEqual(new Set(testedNames));
  });

  it('renders the expanded recording panel', async () => {
    await recordWalk();

    await pressButton('Show more');

    expectValidScreen('Elevation');
  });

  it('renders the expanded guidance panel', async () => {
    await runAndSettle(() => runtime.guidance.startGuidance(ids.routeId));
    await recordWalk();

    await pressButton('Show more');

    expectValidScreen('Spring');
  });

  it('renders a native map in a sheet, which is outside every screen', async () => {
    await openScreen('WaypointEdit', { waypointId: ids.waypointId });
    await pressButton(/Position/);

    await pressButton(/Point on the map/);

    expectValidScreen(/Use this point/);
    expect(screen.getByTestId('MapView')).toBeOnTheScreen();
  });

  it('renders the paywall of a build without a store', async () => {
    await runAndSettle(() => runtime.subscription.openPaywall());

    expectValidScreen('Not now');
  });
});

describe('a sheet', () => {
  async function openStopSheet() {
    await recordWalk();
    await pressButton('Pause');
    await pressButton('Stop');
  }

  it('hides the screen from screen readers', async () => {
    await openStopSheet();

    expect(screen.queryAllByRole('button', { name: 'Resume' }).length).toBe(0);
  });

  it('is hidden from screen readers by a dialog on top of it', async () => {
    await openStopSheet();

    await pressButton('Discard');

    expect(screen.queryAllByRole('button', { name: 'Save' }).length).toBe(0);
  });

  it('closes on the back button', async () => {
    const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
    await openStopSheet();
    const [, handleBackPress] = addEventListener.mock.lastCall;

    expect(await runAndSettle(handleBackPress)).toBe(true);

    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  it('closes the keyboard when it opens', async () => {
    await openScreen('WaypointEdit', { waypointId: ids.waypointId });
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    await pressButton(/Ridge route/);

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });
});

it('announces the error of a field', async () => {
  await openScreen('WaypointEdit', { waypointId: ids.waypointId });

  await runAndSettle(() => fireEvent.changeText(screen.getByLabelText('Latitude'), '95'));

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('90'));
});

it('shows a toast above the keyboard', async () => {
  const keyboardHeight = 300;
  await runAndSettle(() =>
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: keyboardHeight, screenY: 544 } }),
  );

  await runAndSettle(() => runtime.toasts.showToast({ kind: 'error', message: 'Not saved' }));

  const toast = listNativeViews().findLast(({ props }) => props.role === 'status');
  expect(StyleSheet.flatten(toast.props.style).bottom).toBeGreaterThan(keyboardHeight);
});

if (Platform.OS === 'ios') {
  it('gives no fixed line height to text that shrinks to fit', async () => {
    await openScreen('Dashboard');

    const fittedTexts = listNativeViews().filter(({ props }) => props.adjustsFontSizeToFit);

    const lineHeights = fittedTexts.map(({ props }) => StyleSheet.flatten(props.style).lineHeight);
    expect(new Set(lineHeights)).toEqual(new Set([undefined]));
  });

  it('limits the back swipe to the edge of the screen', async () => {
    await openScreen('Terrain', { routeId: ids.routeId });

    const nativeScreen = listNativeViews().findLast(({ type }) => type === 'RNSScreen');

    expect(nativeScreen.props.fullScreenSwipeEnabled).toBe('false');
  });
}
