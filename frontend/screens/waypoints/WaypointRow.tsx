import type { Waypoint } from '@tarnway/core/route/types';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { WAYPOINT_ICONS, WAYPOINT_TONES } from '../../components/waypoint-icons';
import { useAppNavigation } from '../../hooks/useAppNavigation';

export function WaypointRow({
  waypoint,
  ...rowProps
}: Pick<ListRowProps, 'subtitle' | 'value'> & { waypoint: Waypoint }) {
  const navigation = useAppNavigation();
  return (
    <ListRow
      {...rowProps}
      title={waypoint.name}
      icon={WAYPOINT_ICONS[waypoint.kind]}
      tone={WAYPOINT_TONES[waypoint.kind]}
      onPress={() => navigation.navigate('WaypointEdit', { waypointId: waypoint.id })}
    />
  );
}
