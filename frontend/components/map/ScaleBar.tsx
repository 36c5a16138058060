import { computeMetersPerPoint, type MapCamera } from '@tarnway/core/map/camera';
import { computeScaleBar } from '@tarnway/core/map/scale-bar';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSetting } from '../../hooks/useSetting';
import { formatQuantity, UNIT_SYSTEMS } from '../../i18n/formatter';
import { mapChromeColors } from '../../styles/map-chrome-colors';
import { MapLabel } from './MapLabel';

const MAX_WIDTH = 96;

export function ScaleBar({ camera }: { camera: MapCamera }) {
  const { t } = useTranslation();
  const [units] = useSetting('units');
  const unitSystem = UNIT_SYSTEMS[units];
  const { value, isLongUnit, width } = computeScaleBar(computeMetersPerPoint(camera), MAX_WIDTH, unitSystem);
  const length = formatQuantity(
    value,
    t(`common.units.${isLongUnit ? unitSystem.longUnit : unitSystem.shortUnit}`),
  ).text;
  return (
    <View accessible role="img" aria-label={t('map.scale', { length })}>
      <MapLabel text={length} weight="semibold">
        <View style={[styles.bar, { width }]} />
      </MapLabel>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: mapChromeColors.text },
});
