import type { OfflinePack } from '@tarnway/core/tiles/pack';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Open while it is mounted. */
export function DeletePackDialog({ pack, onClose }: { pack: OfflinePack; onClose(): void }) {
  const { t } = useTranslation();
  const { offlinePacks } = useRuntime();
  const [deletePack, isDeleting] = useAsyncAction(() => offlinePacks.deletePack(pack.id));
  const isDone = pack.state === 'done';
  return (
    <Dialog
      isOpen
      icon="trash"
      tone="danger"
      title={t(isDone ? 'offlinePacks.delete.title' : 'offlinePacks.delete.cancelTitle')}
      message={t(isDone ? 'offlinePacks.delete.message' : 'offlinePacks.delete.cancelMessage', { name: pack.name })}
      cancelLabel={t('offlinePacks.delete.keep')}
      confirmButton={{ label: t('common.actions.delete'), onPress: deletePack, isLoading: isDeleting }}
      onClose={onClose}
    />
  );
}
