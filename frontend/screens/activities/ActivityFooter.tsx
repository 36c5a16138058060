import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FooterAction } from '../../components/FooterAction';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { SavedActivity } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { UploadButton } from '../uploads/UploadButton';

export const ActivityFooter = memo(function ActivityFooter({ activity }: { activity: SavedActivity }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activities, routes } = useRuntime();
  const { id, statistics } = activity;
  const [deleteActivity] = useAsyncAction(async () => {
    await activities.deleteActivity(id);
    navigation.goBack();
  });
  const [createRoute, isCreatingRoute] = useAsyncAction(async () => {
    navigation.navigate('RouteDetail', { routeId: await routes.createRouteFromActivity(id) });
  });
  const [exportGpx, isExporting] = useAsyncAction(() => activities.exportActivity(id));
  return (
    <>
      <FooterAction icon="trash-outline" tone="danger" label={t('common.actions.delete')} onPress={deleteActivity} />
      <FooterAction
        icon="trail-sign-outline"
        label={t('activities.detail.useAsRoute')}
        isDisabled={statistics.distanceM === 0}
        isLoading={isCreatingRoute}
        onPress={createRoute}
      />
      <FooterAction
        icon="share-outline"
        label={t('activities.detail.exportGpx')}
        isDisabled={statistics.pointCount === 0}
        isLoading={isExporting}
        onPress={exportGpx}
      />
      <UploadButton activityId={id} />
    </>
  );
});
