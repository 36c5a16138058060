import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { Dialog } from './Dialog';
import { TextField } from './TextField';

interface RenameDialogProps {
  title: string;
  initialName: string;
  /** Receives the trimmed name. If it rejects, the dialog stays open with the typed text. */
  onRename(name: string): Promise<unknown>;
  onClose(): void;
}

/** Open while it is mounted. */
export function RenameDialog({ title, initialName, onRename, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  const [name, setName] = useState(initialName);
  const isBlank = name.trim() === '';
  const [saveName, isSaving] = useAsyncAction(async () => {
    if (isBlank) return;
    await onRename(name.trim());
    onClose();
  });
  return (
    <Dialog
      isOpen
      title={title}
      confirmButton={{ label: t('common.actions.save'), onPress: saveName, isLoading: isSaving, isDisabled: isBlank }}
      onClose={onClose}
    >
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('common.name')}
        value={name}
        maxLength={MAX_NAME_LENGTH}
        error={isBlank ? t('common.nameRequired') : null}
        enterKeyHint="done"
        onChangeText={setName}
        onSubmitEditing={() => saveName()}
      />
    </Dialog>
  );
}
