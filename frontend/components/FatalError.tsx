import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface FatalErrorProps {
  kind: 'startup' | 'crash';
  error: unknown;
  onRetry(): void;
}

/** A full-screen error. It uses neither the runtime nor navigation, because either may be what failed. */
export function FatalError({ kind, error, onRetry }: FatalErrorProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const safeAreaStyle = { paddingTop: insets.top, paddingBottom: insets.bottom + spacing.lg };
  return (
    <ScrollView style={styles.screen} contentContainerStyle={[styles.content, safeAreaStyle]}>
      <EmptyState
        problemIcon="alert"
        title={t(`common.errors.${kind}Title`)}
        message={t(`common.errors.${kind}Message`)}
      >
        <AppText selectable variant="caption" tone="neutral" align="center" numberOfLines={4}>
          {String(error)}
        </AppText>
      </EmptyState>
      <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { backgroundColor: colors.page },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
}));
