import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecordingStatus } from './useRecordingControls';

/** If a recording exists already, it only calls `onStarted`. */
export function RecordButton({ onStarted, isDisabled }: { onStarted?(): void; isDisabled?: boolean }) {
  const { t } = useTranslation();
  const { recording } = useRuntime();
  const isIdle = useRecordingStatus() === 'idle';
  const [startRecording] = useAsyncAction(async () => {
    if (await recording.startRecording()) onStarted?.();
  });
  return (
    <Button
      isFlexible
      size="large"
      variant="solid"
      tone="record"
      icon="radio-button-on"
      label={t(isIdle ? 'recording.actions.record' : 'recording.actions.showRecording')}
      isDisabled={isDisabled}
      onPress={startRecording}
    />
  );
}
