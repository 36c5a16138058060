const COVERAGE_LEVELS = {
  full: { level: 'full', icon: 'cloud-done', tone: 'success' },
  partial: { level: 'partial', icon: 'cloud-download', tone: 'premium' },
  none: { level: 'none', icon: 'cloud-offline', tone: 'neutral' },
} as const;

export function getCoverageLevel(fraction: number) {
  if (fraction === 1) return COVERAGE_LEVELS.full;
  return fraction > 0 ? COVERAGE_LEVELS.partial : COVERAGE_LEVELS.none;
}
