import { useTranslation } from 'react-i18next';
import { createThemedStyles } from '../contexts/ThemeContext';
import { useIsOnline } from '../hooks/useIsOnline';
import { brandColors } from '../styles/theme';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { Icon } from './Icon';

interface OfflineBarProps {
  message?: string;
  /** Rounded, for use over a map. */
  isFloating?: boolean;
}

/** Renders nothing while the phone is online. */
export function OfflineBar({ message, isFloating }: OfflineBarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  if (useIsOnline()) return null;
  return (
    <Row role="status" justify="center" style={[styles.bar, isFloating && styles.floatingBar]}>
      <Icon name="cloud-offline-outline" size={18} color={brandColors.white} />
      <AppText variant="small" weight="semibold" color={brandColors.white} style={styles.message}>
        {message ?? t('common.offline')}
      </AppText>
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm, backgroundColor: colors.toast },
  floatingBar: { borderRadius: radius.card, boxShadow: shadows.floating },
  message: { flexShrink: 1 },
}));
