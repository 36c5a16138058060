import type { SensorType } from '@tarnway/core/gatt/profiles';
import type { IconName } from '../../components/Icon';
import type { Tone } from '../../styles/theme';

export const SENSOR_APPEARANCES: Record<SensorType, { icon: IconName; tone: Tone }> = {
  hr: { icon: 'heart', tone: 'danger' },
  cadenceSpeed: { icon: 'sync', tone: 'route' },
  power: { icon: 'flash', tone: 'premium' },
};

export function groupSensorsByType<Entry extends { type: SensorType }>(sensors: readonly Entry[]): Entry[] {
  return Object.keys(SENSOR_APPEARANCES).flatMap((type) => sensors.filter((sensor) => sensor.type === type));
}
