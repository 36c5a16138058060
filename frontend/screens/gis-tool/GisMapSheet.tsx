import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { toCoordinate } from '@tarnway/core/geo/coordinate';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { AppMap } from '../../components/map/AppMap';
import { MapSheet } from '../../components/MapSheet';
import { ThemeContext } from '../../contexts/ThemeContext';
import { listFigurePoints, sampleArc, type GisFigure, type GisResult } from '../../features/gis-tool/gis-result';
import type { MapLine, MapMarker } from '../../services/map-view';
import { lightTheme, mapColors } from '../../styles/theme';
import { POINT_BADGE_SIZE, PointBadge } from './PointBadge';

function buildMapContent(figure: GisFigure) {
  const lines = figure.arcs.map<MapLine>((arc, index) => ({
    id: `gis-arc:${index}`,
    coordinates: sampleArc(arc).map(toCoordinate),
    color: mapColors.position,
    style: arc.isDashed ? 'dashed' : 'cased',
  }));
  const markers = listFigurePoints(figure).map<MapMarker>(([letter, position]) => ({
    id: `gis-point:${letter}`,
    position,
    label: letter,
    size: POINT_BADGE_SIZE,
    // Tiles stay light in the dark theme.
    content: (
      <ThemeContext value={lightTheme}>
        <PointBadge letter={letter} />
      </ThemeContext>
    ),
  }));
  const coordinates = [
    ...lines.flatMap((line) => line.coordinates),
    ...markers.map(({ position }) => toCoordinate(position)),
  ];
  return { overlays: [{ lines, markers }], fitBounds: computeBoundingBox(coordinates) };
}

export function GisMapSheet({ result: { figure, primaryValues }, onClose }: { result: GisResult; onClose(): void }) {
  const { t } = useTranslation();
  const mapContent = useMemo(() => buildMapContent(figure), [figure]);
  return (
    <MapSheet
      title={t('gisTool.mapTitle')}
      subtitle={primaryValues.map(({ measurement }) => measurement.text).join(' · ')}
      onClose={onClose}
      footer={<Button variant="tinted" label={t('common.actions.done')} onPress={onClose} />}
    >
      <AppMap {...mapContent} hasPosition hasScaleBar />
    </MapSheet>
  );
}
