import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '../contexts/ThemeContext';
import { radius, spacing } from '../styles/tokens';
import { CardHeading } from './CardHeading';
import { Column } from './Flex';
import { ModalLayer } from './ModalLayer';
import { RoundButton } from './RoundButton';

interface MapSheetProps {
  title: string;
  subtitle?: string;
  onClose(): void;
  children: ReactNode;
  footer: ReactNode;
}

/** A full-height sheet for a map. Unlike `Sheet` it has no scroll view, which would take the map's gestures. */
export function MapSheet({ title, subtitle, onClose, children, footer }: MapSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const closeButton = <RoundButton size="small" icon="close" label={t('common.actions.close')} onPress={onClose} />;
  return (
    <ModalLayer isOpen label={title} placement="bottom" onClose={onClose} surfaceStyle={styles.sheet}>
      <View style={styles.bar}>
        <CardHeading icon="map" tone="success" title={title} subtitle={subtitle} accessory={closeButton} />
      </View>
      <Column isFlexible>{children}</Column>
      <View style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.md) }]}>{footer}</View>
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sheet: {
    flex: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  bar: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
