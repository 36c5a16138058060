import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import { formatDecimalPosition } from '@tarnway/core/geo/format-degrees';
import type { LatLon } from '@tarnway/core/geo/types';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { MapViewHandle } from '../../services/map-view';
import { mapColors } from '../../styles/theme';
import { Button } from '../Button';
import { AppMap } from '../map/AppMap';
import { MapSheet } from '../MapSheet';

const POINT_ZOOM = 15;
const CROSSHAIR_PATH = 'M0-24v14M0 24v-14M-24 0h14M24 0h-14M0-16a16 16 0 0 0 0 32a16 16 0 0 0 0-32';

function Crosshair() {
  return (
    <View aria-hidden style={styles.crosshair}>
      <Svg width={56} height={56} viewBox="-28 -28 56 56" fill="none" strokeLinecap="round">
        <Path d={CROSSHAIR_PATH} stroke={mapColors.casing} strokeWidth={7} />
        <Path d={CROSSHAIR_PATH} stroke={mapColors.track} strokeWidth={3} />
        <Circle r={3} fill={mapColors.track} stroke={mapColors.casing} />
      </Svg>
    </View>
  );
}

interface MapPointSheetProps {
  /** Null opens the map at the camera of the home map. */
  initialPosition: LatLon | null;
  onSelect(position: LatLon): void;
  onClose(): void;
}

export function MapPointSheet({ initialPosition, onSelect, onClose }: MapPointSheetProps) {
  const { t } = useTranslation();
  const { mapViewport } = useRuntime();
  const mapRef = useRef<MapViewHandle>(null);
  const [initialCamera] = useState(() =>
    initialPosition ? { center: initialPosition, zoom: POINT_ZOOM } : mapViewport.store.getState().camera,
  );
  const [position, setPosition] = useState(initialCamera.center);
  return (
    <MapSheet
      title={t('coordinates.picker.map')}
      subtitle={formatDecimalPosition(position)}
      onClose={onClose}
      footer={<Button icon="checkmark" label={t('coordinates.picker.usePoint')} onPress={() => onSelect(position)} />}
    >
      <AppMap
        ref={mapRef}
        initialCamera={initialCamera}
        hasScaleBar
        onViewportChange={({ center }) => setPosition({ lat: center.lat, lon: normalizeSignedDeg(center.lon) })}
        onPress={(center) => mapRef.current?.moveCamera({ center })}
      />
      <Crosshair />
    </MapSheet>
  );
}

const styles = StyleSheet.create({
  crosshair: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
});
