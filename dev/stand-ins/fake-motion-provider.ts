import type { MotionProvider } from '@tarnway/frontend/services/motion-provider';
import { createStore } from 'zustand/vanilla';
import { simulateMotionSample, type PhonePose } from './simulate-motion-sample';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

const MAGNET_FIELD_FACTOR = 3;

interface FakeMotionState extends PhonePose {
  hardware: 'all' | 'noCompass' | 'none';
  isMagnetNearby: boolean;
}

/** Emits one sample on subscription, and one for each change of `store`. */
export function createFakeMotionProvider({ stateStorage }: StandInContext) {
  const store = createStandInStore<FakeMotionState>(stateStorage, 'motion', {
    hardware: 'all',
    posture: 'flat',
    headingDeg: 309,
    pitchDeg: 0,
    rollDeg: 0,
    isMagnetNearby: false,
  });
  const usageStore = createStore(() => ({ isRunning: false }));

  const provider: MotionProvider = {
    async readCapabilities() {
      const { hardware } = store.getState();
      return { hasMotion: hardware !== 'none', hasCompass: hardware === 'all' };
    },
    subscribeToSamples(listener) {
      function emitSample({ hardware, isMagnetNearby, ...pose }: FakeMotionState) {
        const { down, magneticFieldUt } = simulateMotionSample(pose, isMagnetNearby ? MAGNET_FIELD_FACTOR : 1);
        if (hardware !== 'none') listener({ down, magneticFieldUt: hardware === 'all' ? magneticFieldUt : null });
      }

      usageStore.setState({ isRunning: true });
      emitSample(store.getState());
      const unsubscribe = store.subscribe(emitSample);
      return () => {
        unsubscribe();
        usageStore.setState({ isRunning: false });
      };
    },
  };

  return { ...provider, store, usageStore };
}
