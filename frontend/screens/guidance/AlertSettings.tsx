import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Stepper } from '../../components/Stepper';
import { SwitchRow } from '../../components/SwitchRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { listAlertStepsM, snapToDisplayStepM } from '../../features/guidance/alert-steps';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting } from '../../hooks/useSetting';

const DISTANCE_ROWS = [
  { name: 'offRouteM', icon: 'warning', tone: 'danger' },
  { name: 'poiRadiusM', icon: 'location', tone: 'premium' },
] as const;

const SWITCH_ROWS = [
  { name: 'isAlertSoundEnabled', icon: 'volume-high', tone: 'action' },
  { name: 'isAlertVibrationEnabled', icon: 'phone-portrait', tone: 'route' },
  { name: 'isSpeechEnabled', icon: 'chatbubble-ellipses', tone: 'success' },
  { name: 'isKeepScreenOnEnabled', icon: 'sunny', tone: 'premium' },
] as const;

const TEST_BUTTONS = [
  { type: 'offRoute', tone: 'danger' },
  { type: 'onRoute', tone: 'success' },
  { type: 'waypoint', tone: 'premium' },
] as const;

function DistanceSettingRow({ name, icon, tone }: (typeof DISTANCE_ROWS)[number]) {
  const { t } = useTranslation();
  const { units, formatShortLength } = useFormatter();
  const isNarrowScreen = useIsNarrowScreen();
  const [valueM, setValueM] = useSetting(name);
  const title = t(`alerts.settings.${name}`);
  const stepper = (
    <Stepper
      label={title}
      steps={listAlertStepsM(name, units)}
      value={valueM}
      formatValue={(stepM) => formatShortLength(snapToDisplayStepM(stepM, units))}
      onChange={setValueM}
    />
  );
  return <ListRow icon={isNarrowScreen ? undefined : icon} tone={tone} title={title} accessory={stepper} />;
}

function SwitchSettingRow({ name, icon, tone }: (typeof SWITCH_ROWS)[number]) {
  const { t } = useTranslation();
  const [isOn, setIsOn] = useSetting(name);
  return <SwitchRow icon={icon} tone={tone} title={t(`alerts.settings.${name}`)} isOn={isOn} onChange={setIsOn} />;
}

/** The content of both the Settings card and the sheet of the navigation panel. */
export function AlertSettings() {
  const { t } = useTranslation();
  const { alerts } = useRuntime();
  return (
    <>
      <InsetList>
        {DISTANCE_ROWS.map((row) => (
          <DistanceSettingRow key={row.name} {...row} />
        ))}
        {SWITCH_ROWS.map((row) => (
          <SwitchSettingRow key={row.name} {...row} />
        ))}
      </InsetList>
      <Column gap="sm">
        <AppText variant="caption" tone="neutral">
          {t('alerts.settings.testHint')}
        </AppText>
        <Row isWrapping>
          {TEST_BUTTONS.map(({ type, tone }) => {
            const title = t(`alerts.settings.testTitles.${type}`);
            return (
              <Button
                key={type}
                isFlexible
                size="small"
                variant="tinted"
                tone={tone}
                label={title}
                accessibilityLabel={t('alerts.settings.test', { title })}
                onPress={() => void alerts.playAlert({ type, title, body: '' })}
              />
            );
          })}
        </Row>
      </Column>
    </>
  );
}
