import type { WaypointKind } from '@tarnway/core/route/types';
import { useMemo, useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { CoordinateInput } from '../../components/coordinate-input/CoordinateInput';
import { AppMap } from '../../components/map/AppMap';
import { spacing } from '../../styles/tokens';
import { buildWaypointMarker } from './waypoint-markers';

interface WaypointPositionCardProps extends Pick<
  ComponentProps<typeof CoordinateInput>,
  'position' | 'isRequired' | 'onChange'
> {
  kind: WaypointKind;
}

export function WaypointPositionCard({ kind, ...inputProps }: WaypointPositionCardProps) {
  const { t } = useTranslation();
  const { position } = inputProps;
  // The map keeps its last position while a field is being retyped.
  const [center, setCenter] = useState(position);
  if (position && position !== center) setCenter(position);
  const label = t('waypoints.position');
  const overlays = useMemo(
    () =>
      position ? [{ markers: [buildWaypointMarker({ ...position, id: 'draft', kind, name: label, note: '' })] }] : [],
    [position, kind, label],
  );
  return (
    <Card variant="flush">
      <View style={styles.fields}>
        <CoordinateInput label={label} {...inputProps} />
      </View>
      {center && (
        <AppMap
          style={styles.map}
          isInteractive={false}
          fitBounds={[center.lon, center.lat, center.lon, center.lat]}
          overlays={overlays}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  fields: { padding: spacing.lg - 1 },
  map: { height: 130 },
});
