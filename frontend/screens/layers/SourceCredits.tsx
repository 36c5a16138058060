import type { MapSource } from '@tarnway/core/tiles/types';
import { AppText } from '../../components/AppText';

/** The attribution of a group of thumbnails. Each credited party appears once. */
export function SourceCredits({ sources }: { sources: readonly MapSource[] }) {
  const credits = new Set(sources.flatMap((source) => source.attribution.split(', ')));
  return (
    <AppText variant="micro" weight="regular" tone="neutral">
      {[...credits].join(' · ').replace(/© /g, '©\u00a0')}
    </AppText>
  );
}
