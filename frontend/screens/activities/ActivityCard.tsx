import { memo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { SavedActivity } from '../../features/activities/types';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { formatClockTime } from '../../i18n/formatter';
import { radius, spacing } from '../../styles/tokens';
import { formatRelativeDay } from './activity-dates';
import { ActivityThumbnail } from './ActivityThumbnail';
import { KeyStatistics } from './KeyStatistics';

interface ActivityCardProps {
  activity: SavedActivity;
  todayMs: number;
}

function CardContent({ activity, todayMs }: ActivityCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isNarrow = useIsNarrowScreen();
  const { name, type, startedAtMs, statistics } = activity;
  return (
    <Card variant="compact">
      <Row gap="md">
        <ActivityThumbnail activity={activity} width={isNarrow ? 60 : 84} height={84} />
        <Column isFlexible gap="xs">
          <Column>
            <AppText variant="label" numberOfLines={1}>
              {name}
            </AppText>
            <Row gap="xs">
              <Icon name={ACTIVITY_TYPE_ICONS[type]} size={14} tone="action" />
              <AppText variant="caption" tone="neutral" numberOfLines={1} style={styles.date}>
                {t('activities.cardDate', {
                  type: t(`common.activityTypes.${type}`),
                  day: formatRelativeDay(startedAtMs, todayMs),
                  time: formatClockTime(startedAtMs),
                })}
              </AppText>
            </Row>
          </Column>
          <KeyStatistics statistics={statistics} size="label" />
        </Column>
      </Row>
    </Card>
  );
}

function DeleteAction({ name, onPress }: { name: string; onPress(): void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t('activities.deleteNamed', { name })} onPress={onPress} style={styles.deleteAction}>
      <Icon name="trash-outline" size={24} color={colors.onTone} />
      <AppText variant="small" weight="semibold" color={colors.onTone}>
        {t('common.actions.delete')}
      </AppText>
    </Touchable>
  );
}

/** A swipe to the left reveals Delete. Screen readers offer it as an action of the card. */
export const ActivityCard = memo(function ActivityCard({ activity, todayMs }: ActivityCardProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { activities } = useRuntime();
  const [deleteActivity] = useAsyncAction(() => activities.deleteActivity(activity.id));
  // An id, not a flag, because the list reuses this component for other activities.
  const swipedIdRef = useRef<string | null>(null);

  function openDetail() {
    // The release of a swipe, and the tap that closes the card, also arrive as a press.
    if (swipedIdRef.current !== activity.id) navigation.navigate('ActivityDetail', { activityId: activity.id });
  }

  function deleteSwipedActivity() {
    swipedIdRef.current = null;
    deleteActivity();
  }

  return (
    <Swipeable
      key={activity.id}
      overshootRight={false}
      containerStyle={styles.container}
      childrenContainerStyle={styles.card}
      onSwipeableOpenStartDrag={() => (swipedIdRef.current = activity.id)}
      onSwipeableClose={() => (swipedIdRef.current = null)}
      renderRightActions={() => <DeleteAction name={activity.name} onPress={deleteSwipedActivity} />}
    >
      <Touchable
        accessibilityActions={[{ name: 'delete', label: t('common.actions.delete') }]}
        onAccessibilityAction={({ nativeEvent }) => nativeEvent.actionName === 'delete' && deleteActivity()}
        onPress={openDetail}
      >
        <CardContent activity={activity} todayMs={todayMs} />
      </Touchable>
    </Swipeable>
  );
});

const useStyles = createThemedStyles(({ colors, tones }) => ({
  container: { overflow: 'visible', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  card: { borderRadius: radius.card, backgroundColor: colors.page },
  date: { flexShrink: 1 },
  deleteAction: {
    width: 84,
    marginLeft: spacing.sm,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: tones.danger.main,
  },
}));
