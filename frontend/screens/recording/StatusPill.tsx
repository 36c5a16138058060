import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { useRecordingStatus } from './useRecordingControls';

export function StatusPill({ variant }: { variant: 'solid' | 'tinted' }) {
  const { t } = useTranslation();
  return useRecordingStatus() === 'paused' ? (
    <Pill variant={variant} icon="pause" tone="premium" label={t('recording.status.paused')} />
  ) : (
    <Pill variant={variant} icon="ellipse" tone="record" label={t('recording.status.recording')} />
  );
}
