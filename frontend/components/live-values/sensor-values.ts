import type { SensorType } from '@tarnway/core/gatt/profiles';
import { t } from 'i18next';
import { formatQuantity } from '../../i18n/formatter';
import type { LiveValueDefinition } from './types';

const QUANTITIES = {
  hr: { unit: 'bpm', averageKey: 'avgHr', maximumKey: 'maxHr' },
  cadence: { unit: 'rpm', averageKey: 'avgCadence', maximumKey: 'maxCadence' },
  powerW: { unit: 'watts', averageKey: 'avgPower', maximumKey: 'maxPower' },
} as const;

const MIN_TREND_SPAN = 20;

function defineSensorValue(
  quantity: keyof typeof QUANTITIES,
  sensorTypes: readonly SensorType[],
  appearance: Pick<LiveValueDefinition, 'icon' | 'tone'>,
): LiveValueDefinition {
  const { unit, averageKey, maximumKey } = QUANTITIES[quantity];
  const formatReading = (value: number | null) => formatQuantity(value, t(`common.units.${unit}`));
  return {
    ...appearance,
    formatValue: ({ sensors }) => formatReading(sensors.values[quantity]),
    getMissingReason: ({ sensors }) =>
      sensors.pairedSensors.some(({ type }) => sensorTypes.includes(type)) ? 'noSensorSignal' : 'noSensor',
    formatSummary({ recording: { statistics } }) {
      if (!statistics || statistics[averageKey] === null) return null;
      return { average: formatReading(statistics[averageKey]), maximum: formatReading(statistics[maximumKey]) };
    },
    trend: { selectSample: ({ sensors }) => sensors.values[quantity], minSpan: MIN_TREND_SPAN },
  };
}

const power = defineSensorValue('powerW', ['power'], { icon: 'flash', tone: 'premium' });

export const SENSOR_VALUES = {
  hr: defineSensorValue('hr', ['hr'], { icon: 'heart', tone: 'danger' }),
  cadence: defineSensorValue('cadence', ['cadenceSpeed', 'power'], { icon: 'sync', tone: 'route' }),
  power,
  power3s: {
    ...power,
    icon: 'flash-outline',
    formatValue: ({ sensors: { values }, recentPowerW }) =>
      formatQuantity(values.powerW === null ? null : (recentPowerW ?? values.powerW), t('common.units.watts')),
  },
} satisfies Record<string, LiveValueDefinition>;
