import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { AppText } from './AppText';
import { Row } from './Flex';
import { ModalLayer } from './ModalLayer';
import { RoundButton } from './RoundButton';

interface SheetProps {
  isOpen: boolean;
  title: string;
  description?: string;
  onClose(): void;
  children: ReactNode;
  /** The main actions, laid out in a row that does not scroll. */
  footer?: ReactNode;
}

/** A bottom sheet. Its content is mounted only while it is open. */
export function Sheet({ isOpen, title, description, onClose, children, footer }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const surfaceStyle = [styles.sheet, { paddingBottom: Math.max(insets.bottom, spacing.lg) }];
  return (
    <ModalLayer isOpen={isOpen} label={title} placement="bottom" onClose={onClose} surfaceStyle={surfaceStyle}>
      <Row style={styles.section}>
        <AppText role="heading" variant="title" numberOfLines={2} style={styles.title}>
          {title}
        </AppText>
        <RoundButton size="small" icon="close" label={t('common.actions.close')} onPress={onClose} />
      </Row>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={[styles.section, styles.content]}>
        {description ? (
          <AppText variant="small" tone="neutral">
            {description}
          </AppText>
        ) : null}
        {children}
      </ScrollView>
      {footer ? <Row style={styles.section}>{footer}</Row> : null}
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  section: { paddingHorizontal: spacing.lg },
  title: { flex: 1 },
  content: { gap: spacing.md },
}));
