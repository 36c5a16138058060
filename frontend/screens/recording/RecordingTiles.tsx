import type { SensorType } from '@tarnway/core/gatt/profiles';
import { Grid } from '../../components/Grid';
import { LiveValueTile } from '../../components/live-values/LiveValueTile';
import type { LiveValueId } from '../../components/live-values/useLiveValue';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

const COLUMN_COUNT = 3;

const SENSOR_TILES: { id: LiveValueId; sensorTypes: SensorType[] }[] = [
  { id: 'hr', sensorTypes: ['hr'] },
  { id: 'cadence', sensorTypes: ['cadenceSpeed', 'power'] },
  { id: 'power', sensorTypes: ['power'] },
];
/** They complete the row of sensor tiles. */
const FILLER_TILE_IDS: LiveValueId[] = ['avgPace', 'maxSpeed', 'descent'];

/** The live fields of a recording and its sensors. `isCompact` omits the time, and the second row if it can. */
export function RecordingTiles({ isCompact = false }: { isCompact?: boolean }) {
  const sensorTileIds = useStoreValue(useRuntime().sensors.store, ({ pairedSensors }) =>
    SENSOR_TILES.filter(({ sensorTypes }) => pairedSensors.some(({ type }) => sensorTypes.includes(type))).map(
      ({ id }) => id,
    ),
  );
  const leadingIds: LiveValueId[] = isCompact ? ['speed', 'elevation'] : ['duration', 'speed', 'elevation'];
  const requiredIds = [...leadingIds, ...sensorTileIds];
  const rowCount = isCompact && requiredIds.length <= COLUMN_COUNT ? 1 : 2;
  return (
    <Grid>
      {[...requiredIds, ...FILLER_TILE_IDS].slice(0, rowCount * COLUMN_COUNT).map((id) => (
        <LiveValueTile key={id} id={id} />
      ))}
    </Grid>
  );
}
