import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';

/** A banner over the map that stays from a lapse until the user dismisses it or renews. */
export function LapseNotice() {
  const { t } = useTranslation();
  const { subscription } = useRuntime();
  const hasLapseNotice = useStoreValue(subscription.store, (state) => state.hasLapseNotice);
  const [dismissNotice] = useAsyncAction(subscription.dismissLapseNotice);
  if (!hasLapseNotice) return null;
  return (
    <Notice
      isFloating
      icon="diamond"
      tone="premium"
      title={t('subscription.lapse.title')}
      message={t('subscription.lapse.message')}
      actions={[{ label: t('subscription.lapse.renew'), onPress: () => subscription.openPaywall() }]}
      onDismiss={dismissNotice}
    />
  );
}
