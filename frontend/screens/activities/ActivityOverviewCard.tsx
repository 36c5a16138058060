import type { LatLon } from '@tarnway/core/geo/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { MAP_CARD_SIDE_INSET, MapCardButtons } from '../../components/map/MapCardButtons';
import { Pill } from '../../components/Pill';
import { RenameDialog } from '../../components/RenameDialog';
import { RoundButton } from '../../components/RoundButton';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { formatPeriod } from './activity-dates';
import { ActivityMap } from './ActivityMap';

/** A longer name gets smaller type. */
const MAX_TITLE_NAME_LENGTH = 36;

interface OverviewProps {
  activity: ActivityDetail;
  cursor: LatLon | null;
}

function TrackPicture({ activity: { id: activityId, type, summary }, cursor }: OverviewProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  if (summary.segments.length === 0) {
    return (
      <Column gap="sm" align="center" justify="center" style={styles.placeholder}>
        <GradientFill name="thumbnail" direction="diagonal" />
        <Icon name={ACTIVITY_TYPE_ICONS[type]} size={40} tone="action" />
        <AppText variant="small" weight="semibold">
          {t('activities.detail.noTrack')}
        </AppText>
      </Column>
    );
  }
  return (
    <ActivityMap
      segments={summary.segments}
      cursor={cursor}
      isInteractive={false}
      sideInset={MAP_CARD_SIDE_INSET}
      style={styles.map}
    >
      <MapCardButtons
        onOpenMap={() => navigation.navigate('ActivityMap', { activityId })}
        onOpenTerrain={() => navigation.navigate('Terrain', { activityId })}
      />
    </ActivityMap>
  );
}

export function ActivityOverviewCard({ activity, cursor }: OverviewProps) {
  const { t } = useTranslation();
  const { activities, services } = useRuntime();
  const [isRenaming, setIsRenaming] = useState(false);
  const { id, name, type } = activity;
  return (
    <Card variant="flush">
      <TrackPicture activity={activity} cursor={cursor} />
      <View style={styles.typePill}>
        <Pill
          variant="floating"
          tone="action"
          icon={ACTIVITY_TYPE_ICONS[type]}
          label={t(`common.activityTypes.${type}`)}
        />
      </View>
      <Row style={styles.caption}>
        <Column isFlexible>
          <AppText role="heading" variant={name.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title'} numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="small" tone="neutral">
            {formatPeriod(activity, services.clock.getNowMs())}
          </AppText>
        </Column>
        <RoundButton icon="create-outline" label={t('common.actions.rename')} onPress={() => setIsRenaming(true)} />
      </Row>
      {isRenaming && (
        <RenameDialog
          title={t('activities.detail.renameTitle')}
          initialName={name}
          onRename={(newName) => activities.renameActivity(id, newName)}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 220 },
  placeholder: { height: 130 },
  typePill: { position: 'absolute', top: spacing.md, left: spacing.md },
  caption: { paddingVertical: 10, paddingLeft: 15, paddingRight: 11 },
});
