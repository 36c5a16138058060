import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useTheme } from '../contexts/ThemeContext';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { BrandMark } from './BrandMark';
import { Row } from './Flex';
import { GradientFill } from './GradientFill';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function Header({ title, onBack }: { title: string; onBack?(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isNarrow = useIsNarrowScreen();
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <GradientFill name="header" />
      <Row gap="md" style={styles.bar}>
        {onBack && (
          <Touchable aria-label={t('common.actions.back')} hitSlop={spacing.sm} onPress={onBack} style={styles.back}>
            <Icon name="arrow-back" color={colors.onHeader} />
          </Touchable>
        )}
        <AppText
          role="heading"
          variant="title"
          color={colors.onHeader}
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.title}
        >
          {title}
        </AppText>
        <Row aria-hidden style={styles.brand}>
          <BrandMark size={22} />
          {!isNarrow && (
            <AppText variant="small" weight="bold" color={colors.onHeader}>
              {t('common.appName')}
            </AppText>
          )}
        </Row>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, gradients }) => ({
  header: { backgroundColor: gradients.header[0] },
  bar: { height: 60, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  back: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.headerButton,
  },
  title: { flex: 1 },
  brand: { gap: 6 },
}));
