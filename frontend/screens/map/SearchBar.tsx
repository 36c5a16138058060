import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../styles/tokens';

export function SearchBar({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Touchable aria-label={t('map.search')} onPress={onPress} style={styles.bar}>
      <Icon name="search" size={20} />
      <AppText tone="neutral" numberOfLines={1} style={styles.label}>
        {t('map.search')}
      </AppText>
      <BrandMark size={32} />
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
  label: { flex: 1 },
}));
