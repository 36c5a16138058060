import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { SIGNAL_APPEARANCES, useGpsStatus } from './useGpsStatus';

export function GpsPill() {
  const { t } = useTranslation();
  const { signal, accuracy } = useGpsStatus();
  return <Pill {...SIGNAL_APPEARANCES[signal]} label={t(`location.pill.${signal}`, { accuracy })} />;
}
