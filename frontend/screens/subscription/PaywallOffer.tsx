import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Skeleton } from '../../components/Skeleton';
import { TitleBlock } from '../../components/TitleBlock';
import { Touchable } from '../../components/Touchable';
import { ValueText } from '../../components/ValueText';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createMeasurement } from '../../i18n/formatter';
import type { Product } from '../../services/billing';
import { brandColors } from '../../styles/theme';
import { radius, spacing } from '../../styles/tokens';
import { BillingFailureNotice } from './BillingFailureNotice';
import { useProducts } from './useProducts';

function ProductChoice({ products }: { products: readonly Product[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { subscription } = useRuntime();
  const pendingOperation = useStoreValue(subscription.store, (state) => state.pendingOperation);
  const [selectedId, setSelectedId] = useState(products[0]?.id);
  if (!selectedId) {
    return (
      <Notice
        icon="storefront"
        tone="premium"
        title={t('subscription.unavailable.title')}
        message={t('subscription.unavailable.message')}
      />
    );
  }
  return (
    <>
      {products.map(({ id, period, displayPrice }) => (
        <Touchable
          key={id}
          role="radio"
          aria-checked={id === selectedId}
          onPress={() => setSelectedId(id)}
          style={[styles.product, id === selectedId && styles.selectedProduct]}
        >
          {products.length > 1 && (
            <Icon name={id === selectedId ? 'radio-button-on' : 'radio-button-off'} tone="premium" />
          )}
          <TitleBlock
            title={t(`subscription.periods.${period}.name`)}
            subtitle={t(`subscription.periods.${period}.terms`)}
          />
          <ValueText measurement={createMeasurement(displayPrice, t(`subscription.periods.${period}.unit`))} />
        </Touchable>
      ))}
      <Button
        variant="gold"
        label={t(pendingOperation === 'purchase' ? 'subscription.waitingForStore' : 'subscription.subscribe')}
        isLoading={pendingOperation === 'purchase'}
        isDisabled={pendingOperation !== null}
        onPress={() => void subscription.purchase(selectedId)}
      />
    </>
  );
}

/** The paywall's price, actions and errors. */
export function PaywallOffer() {
  const { t } = useTranslation();
  const { subscription } = useRuntime();
  const { pendingOperation, failure } = useStoreValue(subscription.store, (state) => state);
  const { data: products, isPending, isError, refetch } = useProducts();
  return (
    <Column gap="sm">
      {failure && <BillingFailureNotice failure={failure} />}
      {isPending && <Skeleton blockHeights={[60, 56]} />}
      {isError && (
        <>
          <Notice
            icon="cloud-offline"
            tone="premium"
            title={t('subscription.productsError.title')}
            message={t('subscription.productsError.message')}
          />
          <Button variant="gold" icon="refresh" label={t('common.actions.retry')} onPress={() => void refetch()} />
        </>
      )}
      {products && <ProductChoice products={products} />}
      <Row gap="xs">
        {products && products.length > 0 && (
          <Button
            isFlexible
            size="small"
            variant="plain"
            label={t('subscription.restore')}
            isLoading={pendingOperation === 'restore'}
            isDisabled={pendingOperation !== null}
            onPress={() => void subscription.restore()}
          />
        )}
        <Button
          isFlexible
          size="small"
          variant="plain"
          tone="neutral"
          label={t('subscription.notNow')}
          onPress={subscription.closePaywall}
        />
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  product: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.tile,
  },
  selectedProduct: { borderColor: brandColors.gold, backgroundColor: tones.premium.tint },
}));
