import { createStatisticsAccumulator, getStatistics } from '@tarnway/core/track/statistics';
import { createSummaryBuilder } from '@tarnway/core/track/summary';
import { createMemoryFileStorage } from '@tarnway/dev/testing/memory-file-storage';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { captureRef } from 'react-native-view-shot';
import { createStore } from 'zustand/vanilla';
import * as v from 'valibot';
import { createSliderProps } from '../../components/chart/ChartScrubber';
import { AppProviders } from '../../contexts/AppProviders';
import { settingsSchema } from '../../features/settings/settings-schema';
import { createToastController } from '../../features/toasts/toast-controller';
import '../../i18n/setup';
import { ActivityCard } from './ActivityCard';
import { ActivityShareScreen } from './ActivityShareScreen';
import i18next from 'i18next';
import { I18nextProvider } from 'react-i18next';

jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({}),
}));
// For `result: 'base64'`, both platforms resolve to Base64 without a prefix or line breaks.
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(async () => 'iVBORw==') }));

const METRICS = { frame: { x: 0, y: 0, width: 390, height: 844 }, insets: { top: 47, bottom: 34, left: 0, right: 0 } };
const totals = createStatisticsAccumulator();
const ACTIVITY = {
  id: 'a1',
  name: 'Ridge walk',
  type: 'hike',
  startedAtMs: 0,
  endedAtMs: 0,
  thumbnail: [],
  statistics: getStatistics(totals),
  summary: createSummaryBuilder(totals).buildSummary(),
};

function renderInApp(element) {
  const runtime = {
    settings: { store: createStore(() => v.parse(settingsSchema, {})) },
    deviceStore: createStore(() => ({ isForeground: true })),
    toasts: createToastController(),
    services: { fileStorage: createMemoryFileStorage() },
    activities: {
      store: createStore(() => ({ revision: 0 })),
      readActivityDetail: async () => ACTIVITY,
      deleteActivity: jest.fn(async () => {}),
    },
  };
  render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <I18nextProvider i18n={i18next}>
        <AppProviders runtime={runtime}>{element}</AppProviders>
      </I18nextProvider>
    </SafeAreaProvider>,
  );
  return runtime;
}

it('deletes an activity through the screen reader action of its card', async () => {
  const { activities } = renderInApp(<ActivityCard activity={ACTIVITY} todayMs={0} />);

  fireEvent(screen.getByText('Ridge walk'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });

  await waitFor(() => expect(activities.deleteActivity).toHaveBeenCalledWith('a1'));
});

it('shares the captured card as a PNG file', async () => {
  const { services } = renderInApp(<ActivityShareScreen route={{ params: { activityId: 'a1' } }} />);

  fireEvent.press(await screen.findByRole('button', { name: 'Share image' }, { timeout: 60_000 }));

  const expectedFile = { name: 'Ridge walk.png', mimeType: 'image/png', bytes: Uint8Array.of(137, 80, 78, 71) };
  await waitFor(() => expect(services.fileStorage.sharedFiles).toEqual([expectedFile]));
  expect(captureRef).toHaveBeenCalledWith(expect.anything(), { format: 'png', result: 'base64' });
});

it.each([
  ['increment', 1000],
  ['decrement', 930],
])('moves a scrubber handle by the screen reader action %s', (actionName, expectedValue) => {
  const onChange = jest.fn();
  render(
    <View {...createSliderProps({ label: 'Position', value: 980, valueText: '980 m', maximum: 1000, onChange })} />,
  );

  fireEvent(screen.getByRole('slider'), 'accessibilityAction', { nativeEvent: { actionName } });

  expect(onChange).toHaveBeenCalledWith(expectedValue);
});
