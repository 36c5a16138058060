import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { TitleBlock } from '../../components/TitleBlock';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import type { UploadRecord } from '../../database/schema/uploads';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import type { Tone } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { useActivityUpload } from './useActivityUpload';
import { useUploadRecords } from './useUploadRecords';
import { useUploadSite } from './useUploadSite';

const STATE_STYLES: Record<UploadRecord['state'], { icon: IconName; tone: Tone }> = {
  pending: { icon: 'cloud-upload', tone: 'action' },
  uploading: { icon: 'cloud-upload', tone: 'action' },
  done: { icon: 'cloud-done', tone: 'success' },
  failed: { icon: 'cloud-offline', tone: 'danger' },
};

function UploadAction({ record }: { record: UploadRecord }) {
  const { t } = useTranslation();
  const { uploads } = useRuntime();
  const { siteName, account, startLinking } = useUploadSite(record.site);
  const retryUpload = useActivityUpload(record.activityId, record.site);
  const [openRemoteActivity] = useAsyncAction(() => uploads.openRemoteActivity(record));
  const buttonProps = { size: 'small', variant: 'outlined', tone: STATE_STYLES[record.state].tone } as const;

  if (record.state === 'done') {
    const accessibilityLabel = t('uploads.viewOn', { siteName });
    return (
      <Button
        {...buttonProps}
        icon="open-outline"
        label={t('uploads.view')}
        accessibilityLabel={accessibilityLabel}
        onPress={openRemoteActivity}
      />
    );
  }
  if (record.state !== 'failed') return <ActivityIndicator aria-hidden style={styles.spinner} />;
  if (!account) return <Button {...buttonProps} icon="link" label={t('uploads.linkShort')} onPress={startLinking} />;
  return <Button {...buttonProps} icon="refresh" label={t('common.actions.retry')} onPress={retryUpload} />;
}

/** One banner for each site that the activity was sent to. */
export function UploadStatusList({ activityId }: { activityId: string }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  return useUploadRecords(activityId).map((record) => {
    const { site, state, error } = record;
    const { icon, tone } = STATE_STYLES[state];
    const toneStyle = { backgroundColor: tones[tone].tint, borderColor: tones[tone].badge };
    return (
      <Row key={site} role="status" aria-live="polite" gap="md" style={[styles.banner, toneStyle]}>
        {!isNarrowScreen && <IconBadge variant="solid" icon={icon} tone={tone} />}
        <TitleBlock
          title={t(`uploads.states.${state}`, { siteName: t(`uploads.siteNames.${site}`) })}
          subtitle={state === 'done' ? undefined : (error ?? t('uploads.keepOpen'))}
        />
        <UploadAction record={record} />
      </Row>
    );
  });
}

const styles = StyleSheet.create({
  banner: { padding: spacing.md, borderWidth: 1, borderRadius: radius.card },
  spinner: { marginRight: spacing.sm },
});
