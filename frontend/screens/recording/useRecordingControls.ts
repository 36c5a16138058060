import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';

export function useRecordingStatus() {
  return useStoreValue(useRuntime().recording.store, (state) => state.status);
}

/** The props of the button that switches between recording and paused. */
export function usePauseButtonProps() {
  const { t } = useTranslation();
  const { recording } = useRuntime();
  const isPaused = useRecordingStatus() === 'paused';
  // Separate actions, so that a tap on Resume is not ignored while the pause is still being stored.
  const [pauseRecording] = useAsyncAction(recording.pauseRecording);
  const [resumeRecording] = useAsyncAction(recording.resumeRecording);
  const onPress = isPaused ? resumeRecording : pauseRecording;
  return isPaused
    ? ({ icon: 'play', label: t('recording.actions.resume'), variant: 'primary', size: 'large', onPress } as const)
    : ({ icon: 'pause', label: t('recording.actions.pause'), variant: 'primary', size: 'large', onPress } as const);
}
