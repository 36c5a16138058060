import type { AlertPlayer, AlertSignal } from '@tarnway/frontend/services/alert-player';
import { createStore } from 'zustand/vanilla';
import type { StandInContext } from './stand-in-context';

interface AlertLog {
  signals: (AlertSignal & { timeMs: number })[];
  /** The speech of signals and of `speakText`. */
  spokenTexts: string[];
}

/** Logs each alert with the time of the simulated clock. */
export function createFakeAlertPlayer({ clock }: StandInContext) {
  const store = createStore<AlertLog>(() => ({ signals: [], spokenTexts: [] }));

  const alertPlayer: AlertPlayer = {
    async playSignal(signal) {
      store.setState(({ signals }) => ({ signals: [...signals, { ...signal, timeMs: clock.getNowMs() }] }));
      if (signal.spokenText !== null) await alertPlayer.speakText(signal.spokenText);
    },
    async speakText(text) {
      store.setState(({ spokenTexts }) => ({ spokenTexts: [...spokenTexts, text] }));
    },
  };
  return { ...alertPlayer, store };
}
