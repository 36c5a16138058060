import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { getCoverageLevel } from './coverage-level';
import { toPercent } from './pack-text';
import { useRouteCoverage } from './useRouteCoverage';

export function RouteCoveragePill({ routeId }: { routeId: string }) {
  const { t } = useTranslation();
  const { fraction } = useRouteCoverage(routeId);
  if (fraction === null) return null;
  const { level, icon, tone } = getCoverageLevel(fraction);
  return (
    <Pill
      variant="floating"
      icon={icon}
      tone={tone}
      label={t(`offlinePacks.coverage.pill.${level}`, { percent: toPercent(fraction) })}
    />
  );
}
