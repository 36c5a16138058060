import { useMutation } from '@tanstack/react-query';
import type { LatLon } from '@tarnway/core/geo/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useRuntime } from '../../contexts/RuntimeContext';
import { waitForPosition } from './wait-for-position';

export function SearchIntro({ onSelect }: { onSelect(name: string, position: LatLon): void }) {
  const { t } = useTranslation();
  const { location, services, toasts } = useRuntime();
  const { mutate, isPending } = useMutation({
    networkMode: 'always',
    mutationFn: async () =>
      (await location.requestPermission()) ? waitForPosition(location, services.clock.getNowMs()) : null,
  });

  /** These callbacks do not run after unmounting, so a late fix never replaces a typed search. */
  function searchNearUser(): void {
    mutate(undefined, {
      onSuccess: (position) => position && onSelect(t('routeSearch.nearMe'), position),
      onError: toasts.showError,
    });
  }

  return (
    <>
      <EmptyState title={t('routeSearch.intro.title')} message={t('routeSearch.intro.message')} />
      <Button icon="navigate" label={t('routeSearch.nearMe')} isLoading={isPending} onPress={searchNearUser} />
      <AppText variant="caption" tone="neutral" align="center">
        {t('routeSearch.nearMePrivacy')}
      </AppText>
    </>
  );
}
