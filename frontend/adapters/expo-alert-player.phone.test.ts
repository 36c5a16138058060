import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { speak } from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import { ALERT_TYPES } from '../services/alert-player';
import { createExpoAlertPlayer } from './expo-alert-player';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({ notificationAsync: jest.fn(), NotificationFeedbackType: {} }));
jest.mock('expo-speech', () => ({ speak: jest.fn() }));

const SIGNAL = { type: 'offRoute', hasSound: true, hasVibration: true, spokenText: 'Off route' };
const audioPlayer = { addListener: jest.fn(), seekTo: jest.fn(), play: jest.fn() };
const vibrate = jest.spyOn(Vibration, 'vibrate');

function emitPlaybackStatus(status) {
  audioPlayer.addListener.mock.calls[0][1](status);
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.useFakeTimers();
  createAudioPlayer.mockReturnValue(audioPlayer);
});

it('plays in the background, on silent and over music', async () => {
  await createExpoAlertPlayer().playSignal(SIGNAL);
  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(audioPlayer.play).toHaveBeenCalledTimes(1);
});

it('reuses the player and rewinds it', async () => {
  const alertPlayer = createExpoAlertPlayer();
  await alertPlayer.playSignal(SIGNAL);
  await alertPlayer.playSignal(SIGNAL);
  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
  expect(audioPlayer.seekTo.mock.calls).toEqual([[0], [0]]);
});

it('speaks when the sound has finished, with timers frozen', async () => {
  await createExpoAlertPlayer().playSignal(SIGNAL);
  emitPlaybackStatus({ didJustFinish: false });
  expect(speak).not.toHaveBeenCalled();
  emitPlaybackStatus({ didJustFinish: true });
  expect(speak.mock.calls).toEqual([['Off route', { language: 'en', useApplicationAudioSession: false }]]);
});

it('drops the speech of a sound that a phone call has delayed', async () => {
  await createExpoAlertPlayer().playSignal(SIGNAL);
  jest.advanceTimersByTime(120_000);
  emitPlaybackStatus({ didJustFinish: true });
  expect(speak).not.toHaveBeenCalled();
});

it('only speaks if sound and vibration are off', async () => {
  await createExpoAlertPlayer().playSignal({ ...SIGNAL, hasSound: false, hasVibration: false });
  expect([speak, audioPlayer.play, vibrate].map(({ mock }) => mock.calls.length)).toEqual([1, 0, 0]);
});

it('vibrates and speaks even if the audio session cannot be activated', async () => {
  audioPlayer.play.mockImplementation(() => {
    throw new Error('session activation failed');
  });
  await expect(createExpoAlertPlayer().playSignal(SIGNAL)).rejects.toThrow('session activation failed');
  expect([speak, vibrate].map(({ mock }) => mock.calls.length)).toEqual([1, 1]);
});

it('gives three pulses in the pattern format of the platform', async () => {
  await createExpoAlertPlayer().playSignal(SIGNAL);
  expect(vibrate).toHaveBeenCalledWith(Platform.select({ android: [0, 700, 200, 700, 200, 700], ios: [0, 900, 900] }));
});

it('has a distinct vibration for each alert type', async () => {
  for (const type of ALERT_TYPES) await createExpoAlertPlayer().playSignal({ ...SIGNAL, type });
  expect(new Set(vibrate.mock.calls.map(String)).size).toBe(ALERT_TYPES.length);
});
