import { ACTIVITY_TYPES, type ActivityType } from '@tarnway/core/track/types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { Card } from '../../components/Card';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { SelectRow } from '../../components/SelectRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { SavedActivity } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';

export const EditActionsCard = memo(function EditActionsCard({ activity }: { activity: SavedActivity }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { activities } = useRuntime();
  const activityId = activity.id;
  const [changeType] = useAsyncAction((type: ActivityType) => activities.changeActivityType(activityId, type));
  return (
    <Card variant="compact">
      <InsetList>
        <SelectRow
          icon={ACTIVITY_TYPE_ICONS[activity.type]}
          title={t('activities.detail.type')}
          options={ACTIVITY_TYPES.map((type) => ({
            value: type,
            label: t(`common.activityTypes.${type}`),
            icon: ACTIVITY_TYPE_ICONS[type],
          }))}
          selectedValue={activity.type}
          onSelect={changeType}
        />
        <ListRow
          icon="cut"
          tone="record"
          title={t('activities.detail.trim')}
          isDisabled={activity.statistics.durationS === 0}
          onPress={() => navigation.navigate('ActivityTrim', { activityId })}
        />
        <ListRow
          icon="image"
          tone="route"
          title={t('activities.detail.share')}
          onPress={() => navigation.navigate('ActivityShare', { activityId })}
        />
      </InsetList>
    </Card>
  );
});
