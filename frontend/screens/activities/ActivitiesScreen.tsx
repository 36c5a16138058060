import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Flex';
import { LoadError } from '../../components/LoadError';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Skeleton } from '../../components/Skeleton';
import type { ActivityMonth } from '../../features/activities/activity-list';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { spacing } from '../../styles/tokens';
import { RecordButton } from '../recording/RecordButton';
import { formatMonth } from './activity-dates';
import { ActivityCard } from './ActivityCard';
import { useActivityList } from './useActivityList';
import { WeekCard } from './WeekCard';

function MonthHeader({ month, todayMs }: { month: ActivityMonth; todayMs: number }) {
  const { t } = useTranslation();
  return (
    <Row justify="space-between" style={styles.month}>
      <AppText role="heading" variant="label">
        {formatMonth(month.monthStartMs, todayMs)}
      </AppText>
      <AppText variant="caption" tone="neutral">
        {t('activities.count', { count: month.activityCount })}
      </AppText>
    </Row>
  );
}

export function ActivitiesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { items, weekTotals, todayMs, pagesQuery } = useActivityList();
  const title = t('activities.title');

  if (pagesQuery.isError || !items) {
    return (
      <Screen title={title}>
        {pagesQuery.isError ? (
          <LoadError error={pagesQuery.error} onRetry={() => void pagesQuery.refetch()} />
        ) : (
          <Skeleton blockHeights={[132, 108, 108, 108]} />
        )}
      </Screen>
    );
  }
  if (items.length === 0) {
    return (
      <Screen title={title} footer={<RecordButton onStarted={() => navigation.navigate('Tabs', { screen: 'Map' })} />}>
        <EmptyState title={t('activities.empty.title')} message={t('activities.empty.message')}>
          <Pill icon="lock-closed" label={t('activities.empty.privacy')} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen title={title} layout="fill">
      <FlashList
        data={items}
        extraData={todayMs}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.kind}
        renderItem={({ item }) =>
          item.kind === 'month' ? (
            <MonthHeader month={item.month} todayMs={todayMs} />
          ) : (
            <ActivityCard activity={item.activity} todayMs={todayMs} />
          )
        }
        ListHeaderComponent={
          <View style={styles.week}>{weekTotals && <WeekCard totals={weekTotals} todayMs={todayMs} />}</View>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
        onEndReached={() => void pagesQuery.fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={1}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: spacing.sm },
  week: { padding: spacing.lg, paddingBottom: spacing.sm },
  month: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
