import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { IconBadge } from '../../components/IconBadge';
import { Pill } from '../../components/Pill';
import { TitleBlock } from '../../components/TitleBlock';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { BillingFailureNotice } from './BillingFailureNotice';

export function SubscriptionCard() {
  const { t } = useTranslation();
  const { subscription } = useRuntime();
  const [isActive] = useSetting('subscriptionActive');
  const { pendingOperation, failure, isPaywallOpen } = useStoreValue(subscription.store, (state) => state);
  const { tint, badge } = useTheme().tones.premium;
  return (
    <Card style={{ backgroundColor: tint, borderColor: badge }}>
      <Row gap="md">
        <IconBadge variant="solid" icon="diamond" tone="premium" />
        <TitleBlock
          title={t('subscription.title')}
          subtitle={t(isActive ? 'subscription.card.subtitle' : 'subscription.card.inactive')}
        />
        {isActive && <Pill variant="gold" icon="checkmark" label={t('subscription.card.active')} />}
      </Row>
      <Row isWrapping>
        <Button
          isFlexible
          size="small"
          variant="outlined"
          tone="premium"
          label={t('subscription.restore')}
          isLoading={pendingOperation === 'restore'}
          isDisabled={pendingOperation !== null}
          onPress={() => void subscription.restore()}
        />
        {!isActive && (
          <Button
            isFlexible
            size="small"
            variant="gold"
            label={t('subscription.subscribe')}
            onPress={() => subscription.openPaywall()}
          />
        )}
      </Row>
      {failure && !isPaywallOpen && <BillingFailureNotice failure={failure} />}
    </Card>
  );
}
