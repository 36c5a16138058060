import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useCopyText } from '../../hooks/useCopyText';
import { radius, spacing } from '../../styles/tokens';

export function LinkCard({ link }: { link: string }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const copyText = useCopyText();
  return (
    <Card>
      <AppText role="heading" variant="label">
        {t('liveShare.link.title')}
      </AppText>
      <Row>
        <Row isFlexible style={styles.field}>
          <Icon name="link" size={18} tone="neutral" />
          <AppText variant="small" weight="medium" numberOfLines={1} style={styles.link}>
            {link.replace(/^https:\/\//, '')}
          </AppText>
        </Row>
        <Button
          size="small"
          variant="tinted"
          icon="copy-outline"
          label={t('common.actions.copy')}
          accessibilityLabel={t('liveShare.link.copyLabel')}
          onPress={() => copyText(link)}
        />
      </Row>
      <AppText variant="caption" tone="neutral">
        {t('liveShare.link.privacy')}
      </AppText>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: { minHeight: 48, paddingHorizontal: spacing.md, borderRadius: radius.tile, backgroundColor: colors.inset },
  link: { flex: 1 },
}));
