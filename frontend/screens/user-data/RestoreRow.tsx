import { t as translate } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { useRuntime } from '../../contexts/RuntimeContext';
import { UserError } from '../../features/errors/user-error';
import type { RestoreCounts } from '../../features/user-data/types';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { TransferRow } from './TransferRow';

function describeRestore({ activityCount, routeCount, waypointCount }: RestoreCounts): string {
  const items = [
    activityCount > 0 && translate('activities.count', { count: activityCount }),
    routeCount > 0 && translate('userData.restore.routeCount', { count: routeCount }),
    waypointCount > 0 && translate('userData.restore.waypointCount', { count: waypointCount }),
  ].filter(Boolean);
  return items.length > 0
    ? translate('userData.restore.done', { items: items.join(', ') })
    : translate('userData.restore.nothingNew');
}

export function RestoreRow() {
  const { t } = useTranslation();
  const { userData, toasts } = useRuntime();
  const [dialog, setDialog] = useState<{ errorMessage?: string } | null>(null);
  const [restoreData] = useAsyncAction(async () => {
    setDialog(null);
    try {
      const counts = await userData.restoreData();
      if (counts) toasts.showToast({ kind: 'success', message: describeRestore(counts) });
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      setDialog({ errorMessage: error.message });
    }
  });
  return (
    <>
      <TransferRow operation="restore" icon="refresh" tone="route" onPress={() => setDialog({})} />
      <Dialog
        isOpen={dialog !== null}
        icon={dialog?.errorMessage ? 'warning' : 'refresh'}
        tone={dialog?.errorMessage ? 'premium' : 'route'}
        title={t(dialog?.errorMessage ? 'userData.restore.failedTitle' : 'userData.restore.confirmTitle')}
        message={dialog?.errorMessage ?? t('userData.restore.confirmMessage')}
        confirmButton={{ label: t('userData.restore.confirm'), onPress: restoreData }}
        onClose={() => setDialog(null)}
      />
    </>
  );
}
