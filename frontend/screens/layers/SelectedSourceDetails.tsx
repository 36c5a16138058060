import { findMaxZoomAt } from '@tarnway/core/tiles/map-source';
import type { MapSource } from '@tarnway/core/tiles/types';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { InlineNote } from './InlineNote';
import { RemoveSourceButton } from './RemoveSourceButton';

/** The limits and the actions of the selected source. */
export function SelectedSourceDetails({ source }: { source: MapSource }) {
  const { t } = useTranslation();
  const { mapSources, mapViewport } = useRuntime();
  const isOutsideCoverage = useStoreValue(
    mapViewport.store,
    ({ camera }) => findMaxZoomAt(source, camera.center) === null,
  );
  const names = { source: source.name, coverage: source.coverageName ?? '', fallback: mapSources.defaultSource.name };
  return (
    <>
      {isOutsideCoverage && <InlineNote tone="premium" text={t('layers.styles.outsideCoverage', names)} />}
      {!source.allowsPacks && <InlineNote tone="neutral" text={t('layers.styles.viewOnlyNote', names)} />}
      {source.kind === 'custom' && <RemoveSourceButton source={source} />}
    </>
  );
}
