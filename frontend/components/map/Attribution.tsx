import { MapLabel } from './MapLabel';

/** Credits each distinct source. Renders nothing if there is none. */
export function Attribution({ sources }: { sources: readonly { attribution: string }[] }) {
  const text = [...new Set(sources.map((source) => source.attribution))].filter(Boolean).join(' · ');
  return text ? <MapLabel text={text} weight="regular" /> : null;
}
