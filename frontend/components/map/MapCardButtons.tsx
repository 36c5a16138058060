import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { spacing } from '../../styles/tokens';
import { Column } from '../Flex';
import { RoundButton } from '../RoundButton';

/** The `sideInset` that keeps a framed line clear of the buttons. */
export const MAP_CARD_SIDE_INSET = 36;

/** The controls of a static map in a card. A tap anywhere else on the map also calls `onOpenMap`. */
export function MapCardButtons({ onOpenMap, onOpenTerrain }: { onOpenMap(): void; onOpenTerrain(): void }) {
  const { t } = useTranslation();
  return (
    <>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onOpenMap} />
      <Column justify="space-between" style={styles.buttons}>
        <RoundButton variant="floating" icon="expand-outline" label={t('map.openFullScreen')} onPress={onOpenMap} />
        <RoundButton variant="floating" icon="cube-outline" label={t('map.openTerrain')} onPress={onOpenTerrain} />
      </Column>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { position: 'absolute', top: spacing.sm, bottom: spacing.sm, right: spacing.sm, pointerEvents: 'box-none' },
});
