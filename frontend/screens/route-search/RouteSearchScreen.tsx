import { MAX_QUERY_LENGTH, MIN_QUERY_LENGTH, ROUTE_TYPES, type RouteType } from '@tarnway/core/api/search';
import type { LatLon } from '@tarnway/core/geo/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { ChipGroup } from '../../components/ChipGroup';
import type { Option } from '../../components/option';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import type { RootScreenProps } from '../../navigation/types';
import { PlaceSuggestions } from './PlaceSuggestions';
import { RouteResults } from './RouteResults';
import { SearchIntro } from './SearchIntro';
import { SearchProblemState } from './SearchProblemState';

interface SearchInput {
  text: string;
  /** Set by the keyboard's search key, which selects the first suggestion. */
  isSubmitted?: boolean;
  /** Set once a place is selected. */
  origin?: LatLon;
}

export function RouteSearchScreen({ route: { params } }: RootScreenProps<'RouteSearch'>) {
  const { t } = useTranslation();
  const hasBackend = useRuntime().services.configuration.backendUrl !== null;
  const isOnline = useIsOnline();
  const [{ text, isSubmitted = false, origin }, setInput] = useState<SearchInput>(
    params ? { text: params.query, isSubmitted: true } : { text: '' },
  );
  const [type, setType] = useState<RouteType | null>(null);

  const typeOptions: Option<RouteType | null>[] = [
    { value: null, label: t('routeSearch.allTypes'), icon: 'apps-outline' },
    ...ROUTE_TYPES.map((value) => ({
      value,
      label: t(`common.activityTypes.${value}`),
      icon: ACTIVITY_TYPE_ICONS[value],
    })),
  ];

  function selectOrigin(name: string, { lat, lon }: LatLon): void {
    Keyboard.dismiss();
    setInput({ text: name, origin: { lat, lon } });
  }

  function renderContent() {
    if (!isOnline) return <SearchProblemState problem="needsConnection" />;
    if (origin) return <RouteResults origin={origin} type={type} onShowAllTypes={() => setType(null)} />;
    if (text.trim().length < MIN_QUERY_LENGTH) return <SearchIntro onSelect={selectOrigin} />;
    return <PlaceSuggestions query={text.trim()} isSubmitted={isSubmitted} onSelect={selectOrigin} />;
  }

  if (!hasBackend) {
    return (
      <Screen title={t('routeSearch.title')}>
        <SearchProblemState problem="unavailable" />
      </Screen>
    );
  }
  return (
    <Screen hasOfflineBar title={t('routeSearch.title')}>
      <SearchField
        placeholder={t('routeSearch.placeholder')}
        maxLength={MAX_QUERY_LENGTH}
        selectTextOnFocus={origin !== undefined}
        value={text}
        onChangeText={(nextText) => setInput({ text: nextText })}
        onSubmitEditing={() => setInput((input) => ({ ...input, isSubmitted: true }))}
      />
      <ChipGroup label={t('routeSearch.typeLabel')} options={typeOptions} selectedValue={type} onSelect={setType} />
      {renderContent()}
    </Screen>
  );
}
