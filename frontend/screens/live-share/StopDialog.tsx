import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function StopDialog({ isOpen, onClose }: { isOpen: boolean; onClose(): void }) {
  const { t } = useTranslation();
  const { liveShare, toasts } = useRuntime();
  const [stopSharing] = useAsyncAction(async () => {
    onClose();
    const isErased = await liveShare.stopSharing();
    if (isErased) toasts.showToast({ message: t('liveShare.stopped') });
  });
  return (
    <Dialog
      isOpen={isOpen}
      icon="stop"
      tone="danger"
      title={t('liveShare.stopDialog.title')}
      message={t('liveShare.stopDialog.message')}
      confirmButton={{ label: t('liveShare.stopShort'), onPress: stopSharing }}
      onClose={onClose}
    />
  );
}
