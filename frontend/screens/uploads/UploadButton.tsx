import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { InsetList } from '../../components/InsetList';
import { Sheet } from '../../components/Sheet';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { UPLOAD_SITES } from '../../services/activity-uploader';
import { UploadChoiceRow } from './UploadChoiceRow';
import { useUploadRecords } from './useUploadRecords';

/** Opens the choice of site. Nothing is sent until the user picks one. */
export function UploadButton({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const records = useUploadRecords(activityId);
  const [isOpen, setIsOpen] = useState(false);
  const closeSheet = () => setIsOpen(false);
  return (
    <>
      <Button
        isFlexible
        icon={isNarrowScreen ? undefined : 'cloud-upload-outline'}
        label={t('uploads.upload')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('uploads.sheetTitle')}
        description={t('uploads.sheetDescription')}
        onClose={closeSheet}
      >
        <InsetList>
          {UPLOAD_SITES.map((site) => (
            <UploadChoiceRow
              key={site}
              site={site}
              activityId={activityId}
              record={records.find((record) => record.site === site)}
              onChoose={closeSheet}
            />
          ))}
        </InsetList>
      </Sheet>
    </>
  );
}
