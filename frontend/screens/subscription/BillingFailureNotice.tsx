import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import type { BillingFailure } from '../../features/subscription/subscription-controller';

export function BillingFailureNotice({ failure }: { failure: BillingFailure }) {
  const { t } = useTranslation();
  const title = t(`subscription.failures.${failure.kind}`);
  if (failure.kind === 'nothingToRestore') {
    return (
      <Notice icon="information" tone="action" title={title} message={t('subscription.nothingToRestoreMessage')} />
    );
  }
  return <Notice icon="alert" tone="danger" title={title} message={failure.message} />;
}
