import { useRef, useState } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';

/** Wraps `action` for an event prop. A call while it runs is ignored, and a rejection shows an error toast. */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
): [runAction: (...actionArguments: Arguments) => void, isRunning: boolean] {
  const { toasts } = useRuntime();
  const [isRunning, setIsRunning] = useState(false);
  // Two taps can arrive before the next render, so the guard cannot be the state value.
  const isRunningRef = useRef(false);

  function runAction(...actionArguments: Arguments): void {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    action(...actionArguments)
      .catch(toasts.showError)
      .finally(() => {
        isRunningRef.current = false;
        setIsRunning(false);
      });
  }

  return [runAction, isRunning];
}
