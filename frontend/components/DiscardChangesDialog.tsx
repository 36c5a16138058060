import { useTranslation } from 'react-i18next';
import type { DiscardGuard } from '../hooks/useDiscardGuard';
import { Dialog } from './Dialog';

interface DiscardChangesDialogProps {
  guard: DiscardGuard;
  title: string;
  message: string;
}

/** Opens when `guard` blocks a navigation away from a form with unsaved changes. */
export function DiscardChangesDialog({ guard, title, message }: DiscardChangesDialogProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      isOpen={guard.isConfirming}
      icon="trash"
      tone="danger"
      title={title}
      message={message}
      cancelLabel={t('common.actions.keepEditing')}
      confirmButton={{ label: t('common.actions.discard'), onPress: guard.discardChanges }}
      onClose={guard.keepEditing}
    />
  );
}
