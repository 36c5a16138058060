import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../styles/tokens';

interface TransferRowProps extends Pick<ListRowProps, 'icon' | 'tone' | 'onPress'> {
  operation: 'export' | 'restore';
}

/** Starts an export or restore, and shows its progress in place, so that the rest of the app stays usable. */
export function TransferRow({ operation, onPress, ...badgeProps }: TransferRowProps) {
  const { t } = useTranslation();
  const { userData } = useRuntime();
  const state = useStoreValue(userData.store, (current) => current);
  if (state.operation !== operation) {
    return (
      <ListRow
        {...badgeProps}
        title={t(`userData.${operation}.title`)}
        subtitle={t(`userData.${operation}.subtitle`)}
        isDisabled={state.operation !== null}
        onPress={onPress}
      />
    );
  }
  const title = t(`userData.${operation}.running`);
  return (
    <ListRow
      {...badgeProps}
      title={title}
      subtitle={t('userData.percent', { percent: state.percent })}
      accessory={
        <Button
          size="small"
          variant="outlined"
          label={t('common.actions.cancel')}
          isLoading={state.isCanceling}
          onPress={userData.cancelOperation}
        />
      }
    >
      <View style={{ marginVertical: spacing.xs }}>
        <ProgressBar fraction={state.percent / 100} label={title} tone={badgeProps.tone} />
      </View>
    </ListRow>
  );
}
