import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { speak } from 'expo-speech';
import { Platform, Vibration } from 'react-native';
import { ALERT_SOUNDS } from '../assets/sounds/alert-sounds';
import type { AlertPlayer, AlertType } from '../services/alert-player';

const VIBRATIONS: Record<AlertType, { pulsesMs: number[]; feedbackType: NotificationFeedbackType }> = {
  offRoute: { pulsesMs: [700, 700, 700], feedbackType: NotificationFeedbackType.Error },
  onRoute: { pulsesMs: [300], feedbackType: NotificationFeedbackType.Success },
  waypoint: { pulsesMs: [250, 250], feedbackType: NotificationFeedbackType.Warning },
  arrival: { pulsesMs: [150, 150, 150, 700], feedbackType: NotificationFeedbackType.Success },
  warning: { pulsesMs: [900, 200, 900, 200, 900], feedbackType: NotificationFeedbackType.Error },
};
const PULSE_GAP_MS = 200;
const IOS_PULSE_MS = 400;
/** A phone call can interrupt a sound for minutes. Its speech is out of date by then. */
const MAX_SPEECH_DELAY_MS = 10_000;

function buildVibrationPattern(pulsesMs: number[]): number[] {
  // Android alternates pauses and pulses. On iOS the pulse length is fixed, and each value is the delay to the next.
  if (Platform.OS === 'android') return pulsesMs.flatMap((pulseMs, index) => [index ? PULSE_GAP_MS : 0, pulseMs]);
  return [0, ...pulsesMs.slice(0, -1).map((pulseMs) => Math.max(pulseMs, IOS_PULSE_MS) + PULSE_GAP_MS)];
}

/** Haptics are weak, and absent in the background. They come first, because Android's next vibration replaces them. */
async function playVibration(type: AlertType): Promise<void> {
  const { pulsesMs, feedbackType } = VIBRATIONS[type];
  try {
    await notificationAsync(feedbackType);
  } finally {
    Vibration.vibrate(buildVibrationPattern(pulsesMs));
  }
}

function startSpeech(text: string): void {
  // expo-audio deactivates the app's audio session after each sound, which would cut the speech off.
  speak(text, { language: 'en', useApplicationAudioSession: false });
}

export function createExpoAlertPlayer(): AlertPlayer {
  const players: Partial<Record<AlertType, AudioPlayer>> = {};
  const pendingSpeech: { text: string; queuedAtMs: number }[] = [];

  function flushSpeech(): void {
    for (const { text, queuedAtMs } of pendingSpeech.splice(0)) {
      if (Date.now() - queuedAtMs <= MAX_SPEECH_DELAY_MS) startSpeech(text);
    }
  }

  function createPlayer(type: AlertType): AudioPlayer {
    const player = createAudioPlayer(ALERT_SOUNDS[type]);
    // A native event, so it arrives while JS timers are frozen.
    player.addListener('playbackStatusUpdate', ({ didJustFinish }) => {
      if (didJustFinish) flushSpeech();
    });
    return player;
  }

  async function playSound(type: AlertType): Promise<void> {
    try {
      await setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: true,
        interruptionMode: 'duckOthers',
      });
      const player = (players[type] ??= createPlayer(type));
      await player.seekTo(0);
      player.play();
    } catch (error) {
      flushSpeech();
      throw error;
    }
  }

  return {
    async playSignal({ type, hasSound, hasVibration, spokenText }) {
      if (spokenText !== null) pendingSpeech.push({ text: spokenText, queuedAtMs: Date.now() });
      if (!hasSound) flushSpeech();
      await Promise.all([hasVibration && playVibration(type), hasSound && playSound(type)]);
    },
    speakText: async (text) => startSpeech(text),
  };
}
