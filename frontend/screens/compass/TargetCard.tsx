import { normalizeSignedDeg } from '@tarnway/core/geo/angle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { StatisticTile } from '../../components/StatisticTile';
import { Touchable } from '../../components/Touchable';
import { WaypointChoices } from '../../components/WaypointChoices';
import { useFormatter } from '../../hooks/useFormatter';
import { formatHeading } from '../../i18n/format-bearing';
import { createMeasurement, MISSING_VALUE } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { useRoundedHeadingDeg } from './useCompassReading';
import type { CompassTarget } from './useCompassTarget';

const MAX_AHEAD_DEG = 5;

function TurnTile({ bearingDeg }: Pick<CompassTarget, 'bearingDeg'>) {
  const { t } = useTranslation();
  const headingDeg = useRoundedHeadingDeg();
  const tileProps = { label: t('compass.target.turn'), tone: 'success' } as const;
  const turnDeg =
    bearingDeg === null || headingDeg === null ? null : normalizeSignedDeg(Math.round(bearingDeg) - headingDeg);
  if (turnDeg === null || Math.abs(turnDeg) <= MAX_AHEAD_DEG) {
    const measurement = createMeasurement(turnDeg === null ? MISSING_VALUE : t('compass.target.ahead'));
    return <StatisticTile {...tileProps} icon="arrow-up" measurement={measurement} />;
  }
  const measurement = createMeasurement(`${Math.abs(turnDeg)}°`, t(`compass.target.${turnDeg < 0 ? 'left' : 'right'}`));
  return <StatisticTile {...tileProps} icon={turnDeg < 0 ? 'arrow-undo' : 'arrow-redo'} measurement={measurement} />;
}

function getSubtitleKey(target: CompassTarget | null) {
  if (!target) return 'compass.target.chooseHint';
  if (target.distanceM === null) return 'liveValues.missingReasons.noSignal';
  return target.isUserSelected ? 'compass.target.chosen' : 'compass.target.next';
}

interface TargetCardProps {
  target: CompassTarget | null;
  onChoose(waypointId: string | null): void;
}

export function TargetCard({ target, onChoose }: TargetCardProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function chooseWaypoint(waypointId: string | null) {
    setIsSheetOpen(false);
    onChoose(waypointId);
  }

  return (
    <Card>
      <Touchable hitSlop={spacing.md} onPress={() => setIsSheetOpen(true)}>
        <CardHeading
          icon="flag"
          tone="route"
          title={target?.waypoint.name ?? t('compass.target.choose')}
          subtitle={t(getSubtitleKey(target))}
          accessory={<Icon name="chevron-forward" size={18} tone="neutral" />}
        />
      </Touchable>
      {target && (
        <Grid>
          <StatisticTile
            icon="navigate"
            tone="route"
            label={t('compass.target.bearing')}
            measurement={formatHeading(target.bearingDeg)}
          />
          <StatisticTile
            icon="resize"
            tone="action"
            label={t('compass.target.distance')}
            measurement={formatDistance(target.distanceM)}
          />
          <TurnTile bearingDeg={target.bearingDeg} />
        </Grid>
      )}
      <Sheet
        isOpen={isSheetOpen}
        title={t('compass.target.choose')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          target?.isUserSelected && (
            <Button
              isFlexible
              variant="tinted"
              label={t('compass.target.clear')}
              onPress={() => chooseWaypoint(null)}
            />
          )
        }
      >
        <WaypointChoices onSelect={(waypoint) => chooseWaypoint(waypoint.id)} />
      </Sheet>
    </Card>
  );
}
