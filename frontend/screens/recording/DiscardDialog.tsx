import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useLiveValue } from '../../components/live-values/useLiveValue';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function DiscardDialog({ onDiscarded, onClose }: { onDiscarded(): Promise<void>; onClose(): void }) {
  const { t } = useTranslation();
  const { recording, toasts } = useRuntime();
  const distance = useLiveValue('distance').measurement.text;
  const [discardRecording, isLoading] = useAsyncAction(async () => {
    await recording.discardRecording();
    toasts.showToast({ message: t('recording.stopSheet.discarded'), kind: 'info' });
    await onDiscarded();
  });
  return (
    <Dialog
      isOpen
      icon="trash"
      tone="danger"
      title={t('recording.stopSheet.discardTitle')}
      message={t('recording.stopSheet.discardMessage', { distance })}
      cancelLabel={t('recording.stopSheet.keep')}
      confirmButton={{ label: t('recording.stopSheet.discard'), onPress: discardRecording, isLoading }}
      onClose={onClose}
    />
  );
}
