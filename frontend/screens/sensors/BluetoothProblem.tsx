import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { Notice } from '../../components/Notice';
import { useRuntime } from '../../contexts/RuntimeContext';

interface BluetoothProblemProps {
  state: 'off' | 'denied' | 'unsupported';
  /** Shows a banner, which leaves room for the paired sensors. */
  isCompact: boolean;
}

export function BluetoothProblem({ state, isCompact }: BluetoothProblemProps) {
  const { t } = useTranslation();
  const { platform } = useRuntime().services.configuration;
  const title = t(`sensors.bluetooth.${state}.title`);
  const message = t(state === 'denied' ? `sensors.bluetooth.denied.${platform}` : `sensors.bluetooth.${state}.message`);
  if (isCompact) return <Notice icon="bluetooth" tone="premium" title={title} message={message} />;
  return <EmptyState problemIcon="bluetooth" title={title} message={message} />;
}
