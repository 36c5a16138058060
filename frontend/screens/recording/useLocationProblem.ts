import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';

export type LocationProblem = NonNullable<ReturnType<typeof useLocationProblem>>;

/** Describes why location is unusable, with the action that resolves it. Null if location is usable. */
export function useLocationProblem() {
  const { t } = useTranslation();
  const { location, services } = useRuntime();
  const availability = useStoreValue(location.store, (state) => state.availability);
  const needsSettings = availability !== 'undetermined';
  const [resolveProblem] = useAsyncAction(async () => {
    if (availability === 'servicesOff') await services.systemLauncher.openLocationSettings();
    else if (needsSettings) await services.systemLauncher.openAppSettings();
    else await location.requestPermission();
  });
  if (availability === 'available') return null;
  return {
    needsSettings,
    title: t(`location.problems.${availability}.title`),
    summary: t(`location.problems.${availability}.summary`),
    message: t(`location.problems.${availability}.message`),
    action: {
      label: t(needsSettings ? 'common.actions.openSettings' : 'location.actions.allow'),
      onPress: resolveProblem,
    },
  };
}
