import type { Runtime } from '@tarnway/frontend/features/runtime';
import type { RootStackParamList } from '@tarnway/frontend/navigation/types';
import type { StandIns } from '../stand-ins/stand-ins';

export type ShowScreen = <Name extends keyof RootStackParamList>(name: Name, params?: RootStackParamList[Name]) => void;

export interface PlaybackContext {
  runtime: Runtime;
  standIns: StandIns;
  showScreen: ShowScreen;
  signal: AbortSignal;
}

export interface SampleDayStep {
  caption: string;
  runStep(): unknown;
}
