import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { WAYPOINT_ICONS, WAYPOINT_TONES } from '../../components/waypoint-icons';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getWaypointLabel } from '../../features/guidance/alert-text';
import type { WaypointPass } from '../../features/guidance/followed-route';
import type { DestinationChoice } from '../../features/guidance/guidance-progress';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { formatTimeSpan } from '../../i18n/formatter';
import { useGuidanceState } from './useGuidanceState';

function getPassKey(pass: WaypointPass | null): string {
  return pass ? `${pass.waypoint.id}:${pass.distanceAlongM}` : 'routeEnd';
}

/** Shows today's destination, and opens the waypoints ahead to choose another. */
export function DestinationRow() {
  const { t } = useTranslation();
  const { guidance } = useRuntime();
  const { formatDistance } = useFormatter();
  const destination = useGuidanceState((state) => state.destination);
  const [choices, setChoices] = useState<DestinationChoice[]>([]);
  const [selectDestination] = useAsyncAction((pass: WaypointPass | null) => {
    setChoices([]);
    return guidance.setDestination(pass);
  });
  const getName = (pass: WaypointPass | null) =>
    pass ? getWaypointLabel(pass.waypoint) : t('guidance.destination.routeEnd');

  return (
    <>
      <ListRow
        icon="flag"
        tone="route"
        title={t('guidance.destination.title')}
        subtitle={getName(destination)}
        onPress={() => setChoices(guidance.listDestinations())}
      />
      <Sheet
        isOpen={choices.length > 0}
        title={t('guidance.destination.title')}
        description={t(choices.length > 1 ? 'guidance.destination.description' : 'guidance.destination.noWaypoints')}
        onClose={() => setChoices([])}
      >
        <InsetList>
          {choices.map(({ pass, remainingM, remainingTimeS, missedSunsetMs }) => (
            <RadioRow
              key={getPassKey(pass)}
              icon={pass ? WAYPOINT_ICONS[pass.waypoint.kind] : 'golf'}
              tone={pass ? WAYPOINT_TONES[pass.waypoint.kind] : 'success'}
              title={getName(pass)}
              subtitle={t(
                missedSunsetMs === null ? 'guidance.destination.estimate' : 'guidance.destination.lateEstimate',
                {
                  distance: formatDistance(remainingM).text,
                  timeSpan: formatTimeSpan(remainingTimeS),
                },
              )}
              isSelected={getPassKey(pass) === getPassKey(destination)}
              onPress={() => selectDestination(pass)}
            />
          ))}
        </InsetList>
      </Sheet>
    </>
  );
}
