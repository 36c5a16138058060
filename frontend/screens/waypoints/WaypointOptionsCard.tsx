import type { LatLon } from '@tarnway/core/geo/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { PagedRows } from '../../components/PagedRows';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useRouteList } from '../../hooks/useRoutes';

interface RouteSelectionProps {
  routeId: string | null;
  onRouteChange(routeId: string | null): void;
}

interface SavedWaypointRowsProps {
  waypoint: LatLon & { id: string };
  /** Called after the waypoint is deleted. */
  onDelete(): void;
}

function RouteSelectionRow({ routeId, onRouteChange }: RouteSelectionProps) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);
  const routes = useRouteList().data ?? [];
  const options = [
    { id: null, name: t('waypoints.standalone'), detail: t('waypoints.standaloneHint') },
    ...routes.map(({ id, name, lengthM }) => ({ id, name, detail: formatDistance(lengthM).text })),
  ];

  function selectRoute(selectedId: string | null): void {
    setIsOpen(false);
    onRouteChange(selectedId);
  }

  return (
    <>
      <ListRow
        icon="trail-sign"
        tone="route"
        title={t('waypoints.route')}
        subtitle={options.find(({ id }) => id === routeId)?.name}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={t('waypoints.route')}
        description={t('waypoints.routeDescription')}
        onClose={() => setIsOpen(false)}
      >
        <InsetList>
          <PagedRows
            items={options}
            renderRow={({ id, name, detail }) => (
              <RadioRow
                key={String(id)}
                title={name}
                subtitle={detail}
                isSelected={id === routeId}
                onPress={() => selectRoute(id)}
              />
            )}
          />
        </InsetList>
      </Sheet>
    </>
  );
}

function SavedWaypointRows({ waypoint, onDelete }: SavedWaypointRowsProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { waypoints, mapViewport } = useRuntime();
  const [deleteWaypoint] = useAsyncAction(async () => {
    await waypoints.deleteWaypoint(waypoint.id);
    onDelete();
  });

  function showOnMap(): void {
    mapViewport.showPosition(waypoint);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  return (
    <>
      <ListRow icon="map" title={t('waypoints.showOnMap')} onPress={showOnMap} />
      <ListRow
        icon="compass"
        tone="success"
        title={t('waypoints.pointCompass')}
        onPress={() => navigation.navigate('Compass', { waypointId: waypoint.id })}
      />
      <ListRow isDestructive icon="trash" title={t('waypoints.delete')} onPress={deleteWaypoint} />
    </>
  );
}

interface WaypointOptionsCardProps extends RouteSelectionProps, Pick<SavedWaypointRowsProps, 'onDelete'> {
  savedWaypoint: SavedWaypointRowsProps['waypoint'] | null;
}

export function WaypointOptionsCard({ savedWaypoint, onDelete, ...selectionProps }: WaypointOptionsCardProps) {
  return (
    <Card>
      <InsetList>
        <RouteSelectionRow {...selectionProps} />
        {savedWaypoint && <SavedWaypointRows waypoint={savedWaypoint} onDelete={onDelete} />}
      </InsetList>
    </Card>
  );
}
