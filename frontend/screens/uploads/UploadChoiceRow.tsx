import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import { ListRow } from '../../components/ListRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { UploadRecord } from '../../database/schema/uploads';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { UploadSite } from '../../services/activity-uploader';
import { spacing } from '../../styles/tokens';
import { useActivityUpload } from './useActivityUpload';
import { useUploadSite } from './useUploadSite';

interface UploadChoiceRowProps {
  site: UploadSite;
  activityId: string;
  record: UploadRecord | undefined;
  onChoose(): void;
}

/** Offers the next step toward having the activity on `site`. */
export function UploadChoiceRow({ site, activityId, record, onChoose }: UploadChoiceRowProps) {
  const { t } = useTranslation();
  const { uploads, activities } = useRuntime();
  const { siteName, icon, tone, account, hasDirectUpload, startLinking, openSite } = useUploadSite(site);
  const uploadActivity = useActivityUpload(activityId, site);
  const [openRemoteActivity] = useAsyncAction(uploads.openRemoteActivity);
  const [exportGpx, isExporting] = useAsyncAction(() => activities.exportActivity(activityId));

  function renderChoice(title: string, subtitle: string, runAction: () => void) {
    function handlePress() {
      onChoose();
      runAction();
    }
    return <ListRow icon={icon} tone={tone} title={title} subtitle={subtitle} onPress={handlePress} />;
  }

  if (!hasDirectUpload) {
    return (
      <ListRow icon={icon} tone={tone} title={siteName} subtitle={t('uploads.manual.subtitle')}>
        <Row isWrapping style={styles.actions}>
          <Button
            size="small"
            variant="outlined"
            label={t('uploads.manual.exportGpx')}
            isLoading={isExporting}
            onPress={exportGpx}
          />
          <Button
            size="small"
            variant="outlined"
            label={t('uploads.manual.openSite', { siteName })}
            onPress={openSite}
          />
        </Row>
      </ListRow>
    );
  }
  if (record?.state === 'done') {
    return renderChoice(t('uploads.viewOn', { siteName }), t('uploads.alreadyUploaded'), () =>
      openRemoteActivity(record),
    );
  }
  if (record && record.state !== 'failed') {
    const title = t(`uploads.states.${record.state}`, { siteName });
    return <ListRow icon={icon} tone={tone} title={title} subtitle={t('uploads.keepOpen')} />;
  }
  if (!account) return renderChoice(t('uploads.link', { siteName }), t('uploads.linkFirst'), startLinking);
  return renderChoice(t('uploads.uploadTo', { siteName }), account.name, uploadActivity);
}

const styles = StyleSheet.create({
  actions: { paddingTop: spacing.sm, paddingBottom: spacing.xs },
});
