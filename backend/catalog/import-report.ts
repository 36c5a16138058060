import { groupBy } from 'es-toolkit';

const MAX_EXAMPLE_COUNT = 5;

export interface SkippedItem {
  label: string;
  reason: string;
}

export interface ImportReport {
  routeCount: number;
  placeCount: number;
  skippedItems: SkippedItem[];
}

export type ProgressLogger = (message: string) => void;

export function formatImportReport({ routeCount, placeCount, skippedItems }: ImportReport): string {
  const skipLines = Object.entries(groupBy(skippedItems, ({ reason }) => reason)).map(([reason, items]) => {
    const examples = items.slice(0, MAX_EXAMPLE_COUNT).map(({ label }) => label);
    return `Skipped ${items.length}, ${reason}: ${examples.join(', ')}${items.length > examples.length ? ', …' : ''}`;
  });
  return [`Imported ${routeCount} routes and ${placeCount} places`, ...skipLines].join('\n');
}
