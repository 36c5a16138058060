import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { startOfDay } from 'date-fns/startOfDay';
import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { ActivityMonth, ActivityPage } from '../../features/activities/activity-list';
import type { SavedActivity } from '../../features/activities/types';
import { useStoreValue } from '../../hooks/useStoreValue';

export type ActivityListItem =
  { kind: 'month'; key: string; month: ActivityMonth } | { kind: 'activity'; key: string; activity: SavedActivity };

function listItems(pages: readonly ActivityPage[]): ActivityListItem[] {
  const months = pages.flatMap((page) => page.months);
  return months.flatMap((month, monthIndex): ActivityListItem[] => {
    const items = month.activities.map((activity) => ({ kind: 'activity' as const, key: activity.id, activity }));
    const isContinuation = months[monthIndex - 1]?.monthStartMs === month.monthStartMs;
    return isContinuation ? items : [{ kind: 'month', key: String(month.monthStartMs), month }, ...items];
  });
}

export function useActivityList() {
  const { activities, services } = useRuntime();
  const { clock } = services;
  const revision = useStoreValue(activities.store, (state) => state.revision);
  const todayMs = useSyncExternalStore(clock.subscribeToTicks, () => startOfDay(clock.getNowMs()).getTime());
  const pagesQuery = useInfiniteQuery({
    queryKey: ['activityPages'],
    queryFn: ({ pageParam }) => activities.readActivityPage(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page) => page.nextOffset,
  });
  const { data: weekTotals } = useQuery({
    queryKey: ['weekTotals', todayMs, revision],
    queryFn: () => activities.readWeekTotals(todayMs),
    placeholderData: keepPreviousData,
  });

  // With `revision` in the key, a change would drop all pages but the first, and with them the scroll position.
  const { data, refetch } = pagesQuery;
  useEffect(() => void refetch(), [revision, refetch]);

  const items = useMemo(() => data && listItems(data.pages), [data]);
  return { items, weekTotals, todayMs, pagesQuery };
}
