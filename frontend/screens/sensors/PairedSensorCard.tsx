import type { Sensor } from '@tarnway/core/gatt/profiles';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Column, Row } from '../../components/Flex';
import { Pill } from '../../components/Pill';
import { ValueText } from '../../components/ValueText';
import { useRuntime } from '../../contexts/RuntimeContext';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { createMeasurement, formatQuantity, MISSING_VALUE } from '../../i18n/formatter';
import { spacing } from '../../styles/tokens';
import { SENSOR_APPEARANCES } from './sensor-appearance';

const LOW_BATTERY_PERCENT = 15;

const STATUS_APPEARANCES = {
  disconnected: { icon: 'close-circle', tone: 'neutral' },
  connecting: { icon: 'bluetooth', tone: 'action' },
  connected: { icon: 'checkmark-circle', tone: 'success' },
  reconnecting: { icon: 'sync', tone: 'premium' },
} as const;

function LiveReading({ sensorId }: { sensorId: string }) {
  const { t } = useTranslation();
  const { formatSpeed } = useFormatter();
  const values = useRuntime().sensors.getSensorValues(useNowMs(), [sensorId]);
  const [primary = createMeasurement(MISSING_VALUE), secondary] = [
    formatQuantity(values.hr, t('common.units.bpm')),
    formatQuantity(values.powerW, t('common.units.watts')),
    formatQuantity(values.cadence, t('common.units.rpm')),
    formatSpeed(values.speedSensor),
  ].filter((measurement) => measurement.value !== MISSING_VALUE);
  return (
    <Column align="flex-end">
      <ValueText measurement={primary} />
      {secondary && <ValueText size="label" measurement={secondary} />}
    </Column>
  );
}

function BatteryPill({ percent }: { percent: number }) {
  const { t } = useTranslation();
  if (percent <= LOW_BATTERY_PERCENT) {
    return <Pill icon="battery-dead" tone="danger" label={t('sensors.lowBattery', { percent })} />;
  }
  return <Pill icon={percent > 60 ? 'battery-full' : 'battery-half'} label={t('sensors.battery', { percent })} />;
}

export function PairedSensorCard({ sensor }: { sensor: Sensor }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { sensors, toasts } = useRuntime();
  const status = useStoreValue(sensors.store, (state) => state.statusBySensorId[sensor.id] ?? 'disconnected');
  const [forgetSensor] = useAsyncAction(async () => {
    await sensors.forgetSensor(sensor.id);
    toasts.showToast({
      message: t('sensors.forgotten', { name: sensor.name }),
      action: { label: t('common.actions.undo'), onPress: () => sensors.pairSensor(sensor) },
    });
  });
  return (
    <Card>
      <CardHeading
        {...SENSOR_APPEARANCES[sensor.type]}
        title={t(`sensors.types.${sensor.type}`)}
        subtitle={sensor.name}
        accessory={<LiveReading sensorId={sensor.id} />}
      />
      <Row gap="xs" style={styles.footer}>
        <Row isFlexible isWrapping>
          <Pill {...STATUS_APPEARANCES[status]} label={t(`sensors.statuses.${status}`)} />
          {sensor.lastBattery !== null && <BatteryPill percent={sensor.lastBattery} />}
        </Row>
        <Column style={styles.forgetButton}>
          <Button
            size="small"
            variant="plain"
            label={t('sensors.forget')}
            accessibilityLabel={t('sensors.forgetSensor', { name: sensor.name })}
            onPress={forgetSensor}
          />
        </Column>
      </Row>
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: { marginBottom: -spacing.sm, paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.hairline },
  // Aligns the button's label with the reading above it.
  forgetButton: { marginRight: -spacing.lg },
}));
