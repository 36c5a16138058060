import type { RouteOverview } from '@tarnway/core/route/types';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useRouteOverview } from '../../hooks/useRoutes';

/** Shows the loading, error and missing states of a route, and otherwise the screen that `renderScreen` returns. */
export function RouteLoader({
  routeId,
  renderScreen,
}: {
  routeId: string;
  renderScreen(route: RouteOverview): ReactNode;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { data: route, error, isPending, refetch } = useRouteOverview(routeId);
  if (route) return renderScreen(route);
  return (
    <Screen title={t('routes.detailTitle')}>
      {isPending && <Skeleton blockHeights={[370, 76, 200]} />}
      {error && <LoadError error={error} onRetry={() => void refetch()} />}
      {route === null && (
        <EmptyState problemIcon="trash" title={t('routes.missing.title')} message={t('routes.missing.message')}>
          <Button label={t('common.actions.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
