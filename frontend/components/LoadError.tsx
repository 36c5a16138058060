import { useTranslation } from 'react-i18next';
import { getUserMessage } from '../features/errors/user-error';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Column } from './Flex';

const MIN_BUTTON_WIDTH = 200;

/** The state of a screen whose data failed to load. */
export function LoadError({ error, onRetry }: { error: unknown; onRetry(): void }) {
  const { t } = useTranslation();
  return (
    <EmptyState problemIcon="alert" title={t('common.errors.loadTitle')} message={getUserMessage(error)}>
      <Column style={{ minWidth: MIN_BUTTON_WIDTH }}>
        <Button icon="refresh" label={t('common.actions.retry')} onPress={onRetry} />
      </Column>
    </EmptyState>
  );
}
