import { useKeepAwake } from 'expo-keep-awake';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { ListRow, type ListRowProps } from '../../components/ListRow';
import { ProgressBar } from '../../components/ProgressBar';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { spacing } from '../../styles/tokens';

interface ProgressRowProps extends Pick<ListRowProps, 'icon' | 'tone'> {
  operation: 'export' | 'restore';
}

function ProgressRow({ operation, icon, tone }: ProgressRowProps) {
  const { t } = useTranslation();
  const { userData } = useRuntime();
  const { percent, isCanceling } = useStoreValue(userData.store, (state) => state);
  // The system suspends the work after the screen locks.
  useKeepAwake('user-data', { suppressDeactivateWarnings: true });
  const title = t(`userData.${operation}.running`);
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={title}
      subtitle={t('userData.percent', { percent })}
      accessory={
        <Button
          size="small"
          variant="outlined"
          label={t('common.actions.cancel')}
          isDisabled={isCanceling}
          onPress={userData.cancelOperation}
        />
      }
    >
      <View style={{ marginVertical: spacing.xs }}>
        <ProgressBar fraction={percent / 100} label={title} tone={tone} />
      </View>
    </ListRow>
  );
}

/** Starts an export or restore, and shows its progress in place, so that the rest of the app stays usable. */
export function TransferRow({ onPress, ...rowProps }: ProgressRowProps & { onPress(): void }) {
  const { t } = useTranslation();
  const runningOperation = useStoreValue(useRuntime().userData.store, (state) => state.operation);
  const { operation, icon, tone } = rowProps;
  if (runningOperation === operation) return <ProgressRow {...rowProps} />;
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={t(`userData.${operation}.title`)}
      subtitle={t(`userData.${operation}.subtitle`)}
      isDisabled={runningOperation !== null}
      onPress={onPress}
    />
  );
}
