import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { UPLOAD_SITES } from '../../services/activity-uploader';
import { spacing } from '../../styles/tokens';
import { UploadSiteCard } from './UploadSiteCard';

export function UploadSitesScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('uploads.title')} hasOfflineBar>
      {UPLOAD_SITES.map((site) => (
        <UploadSiteCard key={site} site={site} />
      ))}
      <Row gap="md" style={styles.note}>
        <Icon name="lock-closed" size={18} tone="neutral" />
        <Column isFlexible>
          <AppText variant="small" tone="neutral">
            {t('uploads.privacy')}
          </AppText>
        </Column>
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  note: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
