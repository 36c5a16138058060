import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { useGuidanceState } from './useGuidanceState';

/** Shown only during a recording. It asks first if it would replace a followed route. */
export function BacktrackButton() {
  const { t } = useTranslation();
  const { guidance, recording } = useRuntime();
  const hasRecording = useStoreValue(recording.store, (state) => state.status !== 'idle');
  const routeId = useGuidanceState((state) => state.routeId);
  const routeName = useGuidanceState((state) => state.routeName);
  const [isConfirming, setIsConfirming] = useState(false);
  const [startBacktrack, isStarting] = useAsyncAction(() => {
    setIsConfirming(false);
    return guidance.startBacktrack();
  });
  if (!hasRecording) return null;
  const label = t('guidance.backtrack.action');
  return (
    <>
      <Button
        isFlexible
        size="small"
        variant="tinted"
        tone="route"
        icon="arrow-undo"
        label={label}
        isLoading={isStarting}
        onPress={routeId === null ? startBacktrack : () => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        icon="arrow-undo"
        title={t('guidance.backtrack.replaceTitle')}
        message={t('guidance.backtrack.replaceMessage', { routeName })}
        confirmButton={{ label, onPress: startBacktrack }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
