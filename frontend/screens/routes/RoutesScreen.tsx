import { FlashList } from '@shopify/flash-list';
import type { RouteListItem } from '@tarnway/core/route/types';
import { filterByName } from '@tarnway/core/text/filter-by-name';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column, Row } from '../../components/Flex';
import { LoadError } from '../../components/LoadError';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { Skeleton } from '../../components/Skeleton';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRouteList } from '../../hooks/useRoutes';
import { spacing } from '../../styles/tokens';
import { RouteCard } from './RouteCard';

function WaypointsButton() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <Button
      size="small"
      variant="outlined"
      icon="location-outline"
      label={t('waypoints.title')}
      onPress={() => navigation.navigate('Waypoints')}
    />
  );
}

function NoMatchState({ query }: { query: string }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState problemIcon="search" title={t('routes.noMatch.title')} message={t('routes.noMatch.message')}>
      <Button
        variant="tinted"
        label={t('routes.noMatch.searchOnline')}
        onPress={() => navigation.navigate('RouteSearch', { query })}
      />
    </EmptyState>
  );
}

function RouteList({ routes }: { routes: RouteListItem[] }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matchingRoutes = useMemo(() => filterByName(routes, query), [routes, query]);
  return (
    <>
      <Row align="stretch" style={styles.toolbar}>
        <Column isFlexible>
          <SearchField
            placeholder={t('routes.searchPlaceholder')}
            aria-label={t('routes.searchLabel')}
            value={query}
            onChangeText={setQuery}
          />
        </Column>
        {query === '' && <WaypointsButton />}
      </Row>
      <FlashList
        data={matchingRoutes}
        keyExtractor={(route) => route.id}
        renderItem={({ item }) => <RouteCard route={item} />}
        ListEmptyComponent={<NoMatchState query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
      />
    </>
  );
}

export function RoutesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [pickFile] = useAsyncAction(useRuntime().fileImport.pickFile);
  const { data: routes, error, refetch } = useRouteList();

  function renderContent() {
    if (routes?.length) return <RouteList routes={routes} />;
    if (error) return <LoadError error={error} onRetry={() => void refetch()} />;
    if (!routes) return <Skeleton blockHeights={[52, 178, 178]} />;
    return (
      <EmptyState title={t('routes.empty.title')} message={t('routes.empty.message')}>
        <WaypointsButton />
      </EmptyState>
    );
  }

  return (
    <Screen
      title={t('routes.title')}
      layout={routes?.length ? 'fill' : 'scroll'}
      footer={
        <>
          <Button
            isFlexible
            variant="outlined"
            icon="document-outline"
            label={t('routes.importFile')}
            onPress={pickFile}
          />
          <Button
            isFlexible
            icon="search"
            label={t('routes.findRoutes')}
            onPress={() => navigation.navigate('RouteSearch')}
          />
        </>
      }
    >
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
