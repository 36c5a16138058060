import type { MapSource } from '@tarnway/core/tiles/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export function RemoveSourceButton({ source }: { source: MapSource }) {
  const { t } = useTranslation();
  const { mapSources } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [removeSource, isRemoving] = useAsyncAction(() => mapSources.deleteCustomSource(source.id));
  return (
    <>
      <Button
        size="small"
        variant="tinted"
        tone="danger"
        icon="trash-outline"
        label={t('layers.custom.remove')}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        icon="trash"
        tone="danger"
        title={t('layers.custom.removeTitle')}
        message={t('layers.custom.removeMessage', { name: source.name })}
        confirmButton={{ label: t('layers.custom.removeConfirm'), onPress: removeSource, isLoading: isRemoving }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
