import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { clearMapLog, mapLog } from '@tarnway/dev/testing/react-native-maps-mock';
import { createFix, toPosition } from '@tarnway/dev/testing/route-fixtures';
import { startTestApp } from '@tarnway/dev/testing/test-app';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { setI18n } from 'react-i18next';
import { BackHandler } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { NativeMapView } from '../../adapters/native-map/NativeMapView';
import { AppMap } from '../../components/map/AppMap';
import { AppProviders } from '../../contexts/AppProviders';
import { MapScreen } from './MapScreen';

let mockElementCount = 0;

jest.mock('react-native-maps', () => require('@tarnway/dev/testing/react-native-maps-mock'));

// Every component that renders creates elements, so their count measures the rendering of the whole screen.
jest.mock('react/jsx-runtime', () => {
  const jsxRuntime = jest.requireActual('react/jsx-runtime');
  const countCalls = (createElement) => (type, props, key) => {
    mockElementCount++;
    return createElement(type, props, key);
  };
  return { ...jsxRuntime, jsx: countCalls(jsxRuntime.jsx), jsxs: countCalls(jsxRuntime.jsxs) };
});

setI18n(i18next);

const Tab = createBottomTabNavigator();
const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };
/** Two cycles in which the track's tail grows and then joins its history. */
const MEASURED_FIX_COUNT = 198;

async function renderMapScreen(configuration = {}) {
  const app = await startTestApp({ configuration, services: { MapView: NativeMapView } });
  app.standIns.locationProvider.store.setState({ signal: 'lost' });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <AppProviders runtime={app.runtime}>
        <NavigationContainer>
          <Tab.Navigator>
            <Tab.Screen name="Map" component={MapScreen} />
          </Tab.Navigator>
        </NavigationContainer>
      </AppProviders>
    </SafeAreaProvider>,
  );
  const [mapContainer] = screen.UNSAFE_getByType(AppMap).children;
  await act(async () => mapContainer.props.onLayout({ nativeEvent: { layout: { width: 390, height: 600 } } }));
  // Runs the mount timers of the queries and the navigator, so that none of them fires during a measurement.
  await act(() => jest.advanceTimersByTimeAsync(1000));
  return app;
}

/** Records a winding ride, which simplification cannot reduce to a few coordinates. */
async function startWindingRecording() {
  const { runtime, standIns } = await renderMapScreen();
  fireEvent(screen.getByTestId('MapView'), 'mapReady');
  await act(() => runtime.recording.startRecording());
  const startMs = standIns.clock.getNowMs();
  let fixIndex = 0;

  function createNextFix() {
    fixIndex++;
    standIns.clock.store.setState({ nowMs: startMs + fixIndex * 1000 });
    return createFix(toPosition([20 * Math.sin(fixIndex / 3), 5 * fixIndex]), standIns.clock.getNowMs(), {
      speedMps: 7,
    });
  }
  const emitFixes = (length) => act(() => standIns.locationProvider.emitFixes(Array.from({ length }, createNextFix)));

  return {
    emitFixes,
    getPointCount: () => runtime.recording.store.getState().statistics.pointCount,
    setForeground: (isForeground) => act(async () => standIns.appLifecycle.store.setState({ isForeground })),
    async measureFixes() {
      clearMapLog();
      mockElementCount = 0;
      for (let count = 0; count < MEASURED_FIX_COUNT; count++) await emitFixes(1);
      return {
        elementCount: mockElementCount,
        coordinateCount: mapLog.coordinateCount,
        commandCount: mapLog.commands.length,
      };
    },
  };
}

afterEach(() => jest.useRealTimers());

it('does as little work for a fix at point 20,000 as at point 200', async () => {
  const { emitFixes, getPointCount, measureFixes, setForeground } = await startWindingRecording();
  await emitFixes(200);
  const earlyCost = await measureFixes();
  await setForeground(false);
  await emitFixes(20_000);
  await setForeground(true);

  const lateCost = await measureFixes();

  expect(getPointCount()).toBeGreaterThan(20_000);
  expect(lateCost.elementCount / earlyCost.elementCount).toBeLessThan(1.05);
  expect(lateCost.coordinateCount / earlyCost.coordinateCount).toBeLessThan(1.05);
});

it('renders nothing and sends nothing to the map in the background', async () => {
  const { emitFixes, measureFixes, setForeground } = await startWindingRecording();
  await emitFixes(10);
  await setForeground(false);

  expect(await measureFixes()).toEqual({ elementCount: 0, coordinateCount: 0, commandCount: 0 });
});

it('draws the points from the background on return', async () => {
  const { emitFixes, setForeground } = await startWindingRecording();
  await setForeground(false);
  await emitFixes(50);

  await setForeground(true);

  expect(screen.getAllByTestId('Polyline').at(-1).props.coordinates.length).toBeGreaterThan(40);
});

it('collapses the panel on the back button', async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await startWindingRecording();
  fireEvent.press(screen.getByLabelText('Show more'));

  const [, handleBackPress] = addEventListener.mock.lastCall;
  act(() => expect(handleBackPress()).toBe(true));

  expect(screen.getByLabelText('Show more')).toBeOnTheScreen();
});

it('creates no native map in a build without a map key', async () => {
  await renderMapScreen({ isMapAvailable: false });

  expect(screen.getByText('No map in this build')).toBeOnTheScreen();
  expect(screen.queryByTestId('MapView')).toBeNull();
});
