import { isOnDomain } from '@tarnway/core/tiles/url-template';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { SourcePreview } from '../../features/map-sources/source-previews';
import { radius } from '../../styles/tokens';

const MESSAGE_TONES = { previewEmpty: 'neutral', viewOnly: 'premium', allowsPacks: 'success' } as const;

export function SourcePreviewCard({ preview }: { preview?: SourcePreview }) {
  const { t } = useTranslation();
  const { viewOnlyDomains } = useRuntime().services.tileCatalog;
  const permission = preview && (isOnDomain(preview.fields.urlTemplate, viewOnlyDomains) ? 'viewOnly' : 'allowsPacks');
  const messageKey = permission ?? 'previewEmpty';
  return (
    <Card>
      <Row gap="md">
        <Column align="center" justify="center" style={styles.picture}>
          <GradientFill name="thumbnail" direction="diagonal" />
          {preview ? (
            <Image
              accessible
              aria-label={t('layers.custom.previewImage')}
              source={{ uri: preview.imageUri }}
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <Icon name="image-outline" size={28} tone="neutral" />
          )}
        </Column>
        <Column isFlexible gap="xs">
          <AppText variant="label">{t('layers.custom.previewTitle')}</AppText>
          <AppText aria-live="polite" variant="small" tone={MESSAGE_TONES[messageKey]}>
            {t(`layers.custom.${messageKey}`)}
          </AppText>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { width: 112, height: 112, overflow: 'hidden', borderRadius: radius.tile },
});
