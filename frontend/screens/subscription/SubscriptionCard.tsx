import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { BillingFailureNotice } from './BillingFailureNotice';

export function SubscriptionCard() {
  const { t } = useTranslation();
  const { subscription } = useRuntime();
  const [isActive] = useSetting('subscriptionActive');
  const { pendingOperation, failure, isPaywallOpen } = useStoreValue(subscription.store, (state) => state);
  return (
    <Card>
      <CardHeading
        icon="diamond"
        tone="premium"
        title={t('subscription.title')}
        subtitle={t('subscription.card.subtitle')}
      />
      <InsetList>
        <ListRow
          icon="ribbon"
          tone="premium"
          title={t('subscription.card.status')}
          value={isActive ? undefined : t('subscription.card.inactive')}
          accessory={isActive && <Pill variant="gold" icon="checkmark" label={t('subscription.card.active')} />}
        />
        {!isActive && (
          <ListRow
            icon="lock-open"
            tone="premium"
            title={t('subscription.subscribe')}
            onPress={() => subscription.openPaywall()}
          />
        )}
        <ListRow
          icon="refresh"
          tone="premium"
          title={t('subscription.restore')}
          accessory={pendingOperation === 'restore' ? <ActivityIndicator aria-hidden size={18} /> : undefined}
          isDisabled={pendingOperation !== null}
          onPress={() => void subscription.restore()}
        />
      </InsetList>
      {failure && !isPaywallOpen && <BillingFailureNotice failure={failure} />}
    </Card>
  );
}
