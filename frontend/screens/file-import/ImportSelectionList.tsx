import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { PagedRows } from '../../components/PagedRows';
import { SwitchRow } from '../../components/SwitchRow';
import { canImportLine, getImportOutcome, listImportableWaypoints } from '../../features/file-import/import-selection';
import type { ImportPreview, ImportSelection, PreviewLine } from '../../features/file-import/types';
import { useFormatter } from '../../hooks/useFormatter';

interface SelectionProps {
  preview: ImportPreview;
  selection: ImportSelection;
  onChange(changes: Partial<ImportSelection>): void;
}

function CheckboxRow({ isChecked, ...rowProps }: ListRowProps & { isChecked: boolean }) {
  const indicator = (
    <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={26} tone={isChecked ? 'action' : 'neutral'} />
  );
  return <ListRow {...rowProps} role="checkbox" aria-checked={isChecked} accessory={indicator} />;
}

function LineRow({ line, preview, selection, onChange }: SelectionProps & { line: PreviewLine }) {
  const { t } = useTranslation();
  const { formatDistance, formatShortLength } = useFormatter();
  const { lengthM, elevation, outline } = line.summary;
  const isImportable = canImportLine(line, selection.target);
  const isSaved = line.savedIds[selection.target] !== null;
  const facts = [
    formatDistance(lengthM).text,
    elevation && !isSaved && t('fileImport.ascent', { ascent: formatShortLength(elevation.ascentM).text }),
    outline.segments.length > 1 && t('fileImport.segmentCount', { count: outline.segments.length }),
    isSaved && t(`fileImport.alreadySaved.${selection.target}`),
  ];

  function toggleLine(): void {
    const selectedLines = new Set(selection.lines);
    if (!selectedLines.delete(line)) selectedLines.add(line);
    onChange({ lines: preview.lines.filter((candidate) => selectedLines.has(candidate)) });
  }

  return (
    <CheckboxRow
      icon="analytics"
      tone={selection.target === 'route' ? 'route' : 'record'}
      title={line.name}
      subtitle={isImportable ? facts.filter(Boolean).join(' · ') : t('fileImport.untimed')}
      isChecked={selection.lines.includes(line)}
      isDisabled={!isImportable}
      onPress={toggleLine}
    />
  );
}

function WaypointsRow({ preview, selection, onChange }: SelectionProps) {
  const { t } = useTranslation();
  const { kind, count } = getImportOutcome(preview, selection);
  const importableCount = listImportableWaypoints(preview, selection).length;

  function describeDestination(): string {
    if (kind === 'route') return t(count > 1 ? 'fileImport.waypoints.onNearestRoute' : 'fileImport.waypoints.onRoute');
    if (importableCount === preview.waypoints.length) return t('fileImport.waypoints.standalone');
    if (importableCount === 0) return t('fileImport.waypoints.allSaved');
    return t('fileImport.waypoints.someSaved', { count: preview.waypoints.length - importableCount });
  }

  return (
    <CheckboxRow
      icon="location"
      title={t('waypoints.count', { count: preview.waypoints.length })}
      subtitle={describeDestination()}
      isChecked={selection.hasWaypoints && importableCount > 0}
      isDisabled={importableCount === 0}
      onPress={() => onChange({ hasWaypoints: !selection.hasWaypoints })}
    />
  );
}

/** The lines and waypoints of a file, each with a checkbox. */
export function ImportSelectionList(props: SelectionProps) {
  const { t } = useTranslation();
  const { preview, selection, onChange } = props;
  return (
    <>
      <InsetList>
        <PagedRows items={preview.lines} renderRow={(line, index) => <LineRow key={index} line={line} {...props} />} />
        {preview.waypoints.length > 0 && <WaypointsRow {...props} />}
      </InsetList>
      {selection.target === 'route' && selection.lines.length > 1 && (
        <InsetList>
          <SwitchRow
            icon="git-merge"
            tone="success"
            title={t('fileImport.combine.title')}
            subtitle={t('fileImport.combine.subtitle')}
            isOn={selection.isCombined}
            onChange={(isCombined) => onChange({ isCombined })}
          />
        </InsetList>
      )}
    </>
  );
}
