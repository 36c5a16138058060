import { computeBoundingBox } from '@tarnway/core/geo/bounding-box';
import { toCoordinate } from '@tarnway/core/geo/coordinate';
import { ACTIVITY_TYPES } from '@tarnway/core/track/types';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { ChipGroup } from '../../components/ChipGroup';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ImportPreview, ImportSelection } from '../../features/file-import/types';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../styles/tokens';
import { RouteMap } from '../routes/RouteMap';
import { ImportSelectionList } from './ImportSelectionList';

/** With more lines than this, the map draws their thumbnails. */
const MAX_OUTLINE_COUNT = 3;
const TARGETS = ['route', 'activity'] as const;

interface PreviewProps {
  fileName: string;
  preview: ImportPreview;
  selection: ImportSelection;
}

function FileCard({ fileName, preview, selection }: PreviewProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { lines, waypoints } = preview;
  const drawnLines = selection.lines.length > 0 ? selection.lines : lines;
  const mapContent = useMemo(() => {
    const shapeName = drawnLines.length > MAX_OUTLINE_COUNT ? 'thumbnail' : 'outline';
    const segments = drawnLines.flatMap(({ summary }) => summary[shapeName].segments);
    return {
      segments,
      waypoints: waypoints.map((waypoint, index) => ({ ...waypoint, id: String(index) })),
      fitBounds: computeBoundingBox(segments.length > 0 ? segments.flat() : waypoints.map(toCoordinate)),
    };
  }, [drawnLines, waypoints]);
  const counts = [
    lines.length > 0 && t('fileImport.trackCount', { count: lines.length }),
    waypoints.length > 0 && t('waypoints.count', { count: waypoints.length }),
  ];
  return (
    <Card variant="flush">
      <RouteMap style={{ height: isNarrow ? 140 : 190 }} isInteractive={false} {...mapContent} />
      <View style={styles.heading}>
        <CardHeading
          icon="document"
          tone="action"
          title={fileName || preview.title}
          subtitle={counts.filter(Boolean).join(' · ')}
          accessory={!isNarrow && <Pill label={t(`fileImport.formats.${preview.format}`)} />}
        />
      </View>
    </Card>
  );
}

export function ImportPreviewCards({ onOpenSaved, ...previewProps }: PreviewProps & { onOpenSaved(id: string): void }) {
  const { t } = useTranslation();
  const { fileImport } = useRuntime();
  const { preview, selection } = previewProps;
  const savedId = preview.lines.map((line) => line.savedIds[selection.target]).find(Boolean);
  return (
    <>
      {savedId && (
        <Notice
          icon="copy"
          tone="premium"
          title={t('fileImport.duplicate.title')}
          message={t('fileImport.duplicate.message')}
          actions={[{ label: t('fileImport.duplicate.open'), onPress: () => onOpenSaved(savedId) }]}
        />
      )}
      <FileCard {...previewProps} />
      <Card>
        {preview.lines.some((line) => line.isTimed) && (
          <SegmentedControl
            label={t('fileImport.target.label')}
            options={TARGETS.map((value) => ({ value, label: t(`fileImport.target.${value}`) }))}
            selectedValue={selection.target}
            onSelect={fileImport.selectTarget}
          />
        )}
        {selection.target === 'activity' && (
          <ChipGroup
            label={t('fileImport.activityType')}
            options={ACTIVITY_TYPES.map((value) => ({
              value,
              label: t(`common.activityTypes.${value}`),
              icon: ACTIVITY_TYPE_ICONS[value],
            }))}
            selectedValue={selection.activityType ?? (selection.lines[0] ?? preview.lines[0])?.activityType}
            onSelect={(activityType) => fileImport.updateSelection({ activityType })}
          />
        )}
        <ImportSelectionList preview={preview} selection={selection} onChange={fileImport.updateSelection} />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { paddingVertical: spacing.md, paddingHorizontal: spacing.lg - 1 },
});
