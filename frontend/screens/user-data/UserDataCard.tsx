import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { UploadSitesRow } from '../uploads/UploadSitesRow';
import { RestoreRow } from './RestoreRow';
import { TransferRow } from './TransferRow';

function WipeRow() {
  const { t } = useTranslation();
  const { userData } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [wipeData, isWiping] = useAsyncAction(async () => {
    await userData.wipeData();
    setIsConfirming(false);
  });
  return (
    <>
      <ListRow isDestructive icon="trash" title={t('userData.wipe.title')} onPress={() => setIsConfirming(true)} />
      <Dialog
        isOpen={isConfirming || isWiping}
        icon="trash"
        tone="danger"
        title={t('userData.wipe.confirmTitle')}
        message={t('userData.wipe.confirmMessage')}
        confirmButton={{ label: t('userData.wipe.confirm'), onPress: wipeData, isLoading: isWiping }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function UserDataCard() {
  const { t } = useTranslation();
  const [exportData] = useAsyncAction(useRuntime().userData.exportData);
  return (
    <SectionCard icon="shield-checkmark" tone="success" title={t('userData.title')} subtitle={t('userData.subtitle')}>
      <UploadSitesRow />
      <TransferRow operation="export" icon="archive" tone="success" onPress={exportData} />
      <RestoreRow />
      <WipeRow />
    </SectionCard>
  );
}
