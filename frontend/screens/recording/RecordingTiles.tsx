import type { SensorType } from '@tarnway/core/gatt/profiles';
import { Grid } from '../../components/Grid';
import { LiveValueTile } from '../../components/live-values/LiveValueTile';
import type { LiveValueId } from '../../components/live-values/useLiveValue';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

const TILE_COUNT = 6;

const SENSOR_TILES: { id: LiveValueId; sensorTypes: SensorType[] }[] = [
  { id: 'hr', sensorTypes: ['hr'] },
  { id: 'cadence', sensorTypes: ['cadenceSpeed', 'power'] },
  { id: 'power', sensorTypes: ['power'] },
];
/** They complete the row of sensor tiles. */
const FILLER_TILE_IDS: LiveValueId[] = ['avgPace', 'maxSpeed', 'descent'];

/** The live fields of a recording, with those of the paired sensors. */
export function RecordingTiles() {
  const sensorTileIds = useStoreValue(useRuntime().sensors.store, ({ pairedSensors }) =>
    SENSOR_TILES.filter(({ sensorTypes }) => pairedSensors.some(({ type }) => sensorTypes.includes(type))).map(
      ({ id }) => id,
    ),
  );
  const tileIds: LiveValueId[] = ['duration', 'speed', 'elevation', ...sensorTileIds, ...FILLER_TILE_IDS];
  return (
    <Grid>
      {tileIds.slice(0, TILE_COUNT).map((id) => (
        <LiveValueTile key={id} id={id} />
      ))}
    </Grid>
  );
}
