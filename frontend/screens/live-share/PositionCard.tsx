import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Column } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { LandscapeIllustration } from '../../components/LandscapeIllustration';
import { createCursorMarker } from '../../components/map/markers';
import { StaticMapPreview } from '../../components/map/StaticMapPreview';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { mapColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';

const MAP_ZOOM = 14;
const HALO_SIZE = 64;

function PositionPicture() {
  const fix = useCurrentFix();
  const height = useIsNarrowScreen() ? 120 : 200;
  if (!fix) {
    return (
      <View style={[styles.picture, { height }]}>
        <GradientFill name="thumbnail" />
        <View>
          <LandscapeIllustration size={height - spacing.xl} variant="summit" />
        </View>
      </View>
    );
  }
  return (
    <StaticMapPreview hasAttribution camera={{ center: fix, zoom: MAP_ZOOM }} style={[styles.picture, { height }]}>
      <View style={styles.halo} />
      {createCursorMarker(fix).content}
    </StaticMapPreview>
  );
}

/** A card led by a map of the user's position, with `pill` in its corner. */
export function PositionCard({ pill, children }: { pill?: ReactNode; children: ReactNode }) {
  return (
    <Card variant="flush">
      <PositionPicture />
      <View style={styles.pill}>{pill}</View>
      <Column gap="md" style={styles.body}>
        {children}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  picture: { alignItems: 'center', justifyContent: 'center' },
  halo: {
    position: 'absolute',
    width: HALO_SIZE,
    height: HALO_SIZE,
    borderRadius: radius.pill,
    backgroundColor: mapColors.position,
    opacity: 0.22,
  },
  pill: { position: 'absolute', top: spacing.md, right: spacing.md },
  body: { padding: spacing.lg - 1 },
});
