import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { mapChromeColors } from '../../styles/map-chrome-colors';
import type { FontWeight } from '../../styles/tokens';
import { AppText } from '../AppText';
import { Row } from '../Flex';

interface MapLabelProps {
  text: string;
  weight: FontWeight;
  /** Drawn before the text. */
  children?: ReactNode;
}

/** Small text that stays legible on any tiles. */
export function MapLabel({ text, weight, children }: MapLabelProps) {
  return (
    <Row gap="xs" style={styles.label}>
      {children}
      <AppText variant="micro" weight={weight} color={mapChromeColors.text} style={styles.text}>
        {text}
      </AppText>
    </Row>
  );
}

const styles = StyleSheet.create({
  label: {
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 8,
    backgroundColor: mapChromeColors.labelFill,
  },
  text: { flexShrink: 1, fontSize: 10 },
});
