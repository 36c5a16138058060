import { useEffect, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';

/** Returns the current time, and renders again each second while the app is in the foreground. */
export function useNowMs(): number {
  const { services, deviceStore } = useRuntime();
  const { clock } = services;
  const [nowMs, setNowMs] = useState(clock.getNowMs);
  useEffect(
    () =>
      clock.subscribeToTicks(() => {
        if (deviceStore.getState().isForeground) setNowMs(clock.getNowMs());
      }),
    [clock, deviceStore],
  );
  return nowMs;
}
