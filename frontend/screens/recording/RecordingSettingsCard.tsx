import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { SelectRow } from '../../components/SelectRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatTimeSpan } from '../../i18n/formatter';

const UNIT_OPTIONS = ['metric', 'imperial'] as const;
const GPS_INTERVALS_S = [1, 2, 5, 10, 30];

export function RecordingSettingsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [units, setUnits] = useSetting('units');
  const [gpsIntervalS, setGpsIntervalS] = useSetting('gpsIntervalS');
  const [isBatterySaverEnabled, setIsBatterySaverEnabled] = useSetting('isBatterySaverEnabled');
  const pairedCount = useStoreValue(useRuntime().sensors.store, (state) => state.pairedSensors.length);
  return (
    <SectionCard
      icon="radio-button-on"
      tone="record"
      title={t('recording.settings.title')}
      subtitle={t('recording.settings.subtitle')}
    >
      <SelectRow
        icon="resize"
        title={t('recording.settings.units')}
        options={UNIT_OPTIONS.map((value) => ({
          value,
          label: t(`recording.settings.${value}.label`),
          description: t(`recording.settings.${value}.description`),
        }))}
        selectedValue={units}
        onSelect={setUnits}
      />
      <SelectRow
        icon="timer-outline"
        tone="success"
        title={t('recording.settings.gpsInterval')}
        description={t('recording.settings.gpsIntervalHint')}
        options={GPS_INTERVALS_S.map((value) => ({ value, label: formatTimeSpan(value) }))}
        selectedValue={gpsIntervalS}
        onSelect={setGpsIntervalS}
      />
      <SwitchRow
        icon="battery-half"
        tone="premium"
        title={t('recording.settings.batterySaver')}
        subtitle={t('recording.settings.batterySaverHint')}
        isOn={isBatterySaverEnabled}
        onChange={setIsBatterySaverEnabled}
      />
      <ListRow
        icon="bluetooth"
        tone="route"
        title={t('recording.settings.sensors')}
        value={
          pairedCount > 0 ? t('recording.settings.pairedCount', { pairedCount }) : t('recording.settings.nonePaired')
        }
        onPress={() => navigation.navigate('Sensors')}
      />
    </SectionCard>
  );
}
