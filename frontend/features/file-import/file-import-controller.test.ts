import { beforeEach, describe, expect, it, vi } from 'vitest';
import { createMemoryFile } from '../../../dev/stand-ins/fake-file-picker';
import { formatTrackGpx, generateTrackPoints } from '../../../dev/testing/generate-track';
import { importFile, pickFile } from '../../../dev/testing/import-file';
import { startTestApp } from '../../../dev/testing/test-app';

const WAYPOINT = '<wpt lat="46.05" lon="8.9"><name>Spring</name></wpt>';
const WAYPOINTS_GPX = `<gpx>${WAYPOINT}</gpx>`;
const TWO_TRACKS_GPX = `<gpx>${WAYPOINT}${formatTrack('West', 8)}${formatTrack('East', 9)}</gpx>`;
const TIMED_GPX = formatTrackGpx(generateTrackPoints(100), 'Morning run');
const LONG_GPX = formatTrackGpx(generateTrackPoints(6000));

function formatTrack(name, lon) {
  return `<trk><name>${name}</name><trkseg><trkpt lat="46" lon="${lon}"/><trkpt lat="46.1" lon="${lon}"/></trkseg></trk>`;
}

let app;
let fileImport;

async function countStoredRows() {
  const counts = ['routes', 'route_chunks', 'waypoints', 'activities', 'track_points'].map(
    (table) => `(SELECT count(*) FROM ${table})`,
  );
  return (
    await app.runtime.database.runQuery((connection) => connection.executeSql(`SELECT ${counts.join(' + ')}`))
  )[0][0];
}

/** Calls `action` once, when `step` has passed 30%. */
function runDuringStep(step, action) {
  const unsubscribe = fileImport.store.subscribe((state) => {
    if (state.step !== step || state.fraction < 0.3) return;
    unsubscribe();
    action();
  });
}

beforeEach(async () => {
  app = await startTestApp();
  fileImport = app.runtime.fileImport;
});

describe('import preview', () => {
  it('shows the tracks and waypoints of a file without storing them', async () => {
    const { preview } = await pickFile(app, TWO_TRACKS_GPX);
    expect(preview).toMatchObject({ lines: [{ name: 'West' }, { name: 'East' }], waypoints: [{ name: 'Spring' }] });
    expect(await countStoredRows()).toBe(0);
  });

  it('names a track without a name after its file', async () => {
    const { preview } = await pickFile(app, `<gpx>${formatTrack('', 8)}</gpx>`, 'Day 1.5.GPX');
    expect(preview.lines[0].name).toBe('Day 1.5');
  });

  it('offers a track of a single point as a waypoint', async () => {
    const { preview } = await pickFile(app, formatTrackGpx(generateTrackPoints(1), 'Car'));
    expect(preview).toMatchObject({ lines: [], waypoints: [{ name: 'Car' }] });
  });

  it('does not offer a track as an activity if few of its points have a time', async () => {
    const points = generateTrackPoints(10).map((point, index) => ({
      ...point,
      timeMs: index < 2 ? point.timeMs : null,
    }));
    expect((await pickFile(app, formatTrackGpx(points))).preview.lines[0].isTimed).toBe(false);
  });

  it.each([
    ['', 'The file is empty.'],
    ['<gpx><trk>', 'The file is cut off before its end.'],
    ['Dear hiker', 'This isn’t a route file.'],
    ['<gpx><wpt lat="146.5" lon="8"/></gpx>', 'invalid position (146.5, 8)'],
  ])('names the cause of the refusal of %j', async (content, expectedText) => {
    expect(await pickFile(app, content)).toMatchObject({
      step: 'failed',
      message: expect.stringContaining(expectedText),
    });
  });

  it('refuses a file over 60 MB without reading it', async () => {
    const readBytes = vi.fn();
    app.standIns.filePicker.setNextFile({ name: 'video.mp4', uri: '', byteCount: 2e9, readBytes });
    await fileImport.pickFile();
    expect(fileImport.store.getState().message).toBe('The file is too large. The limit is 60 MB.');
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('stays idle when the user cancels the picker', async () => {
    await fileImport.pickFile();
    expect(fileImport.store.getState()).toEqual({ step: 'idle' });
  });

  it('stays idle after reading is canceled', async () => {
    runDuringStep('reading', fileImport.closeFile);
    expect(await pickFile(app, LONG_GPX)).toEqual({ step: 'idle' });
  });

  it('replaces the file being read with an incoming file', async () => {
    fileImport.watchIncomingFiles();
    runDuringStep('reading', () =>
      app.standIns.filePicker.emitIncomingFile(createMemoryFile('second.gpx', WAYPOINTS_GPX)),
    );
    await pickFile(app, LONG_GPX);
    await expect.poll(fileImport.store.getState).toMatchObject({ step: 'preview', fileName: 'second.gpx' });
  });
});

describe('saving an import', () => {
  it('saves each track as a route, and each waypoint with the nearest one', async () => {
    await importFile(app, TWO_TRACKS_GPX);
    expect(await app.runtime.routes.listRoutes()).toMatchObject([
      { name: 'East', waypointCount: 1 },
      { name: 'West', waypointCount: 0 },
    ]);
  });

  it('saves only the selection', async () => {
    const { preview } = await pickFile(app, TWO_TRACKS_GPX);
    fileImport.updateSelection({ lines: [preview.lines[1]], hasWaypoints: false });
    await fileImport.saveSelection();
    expect(await app.runtime.routes.listRoutes()).toMatchObject([{ name: 'East', waypointCount: 0 }]);
  });

  it('combines tracks without a line across their gap', async () => {
    await pickFile(app, TWO_TRACKS_GPX);
    fileImport.updateSelection({ isCombined: true });
    const { ids } = await fileImport.saveSelection();
    expect(await app.runtime.routes.readRoute(ids[0])).toMatchObject({
      segmentStartIndexes: [0, 2],
      lengthM: expect.closeTo(22_239, 0),
    });
  });

  it('saves the waypoints of a file without tracks as standalone', async () => {
    await importFile(app, WAYPOINTS_GPX);
    expect(await app.runtime.waypoints.listWaypoints()).toMatchObject([{ name: 'Spring', routeId: null }]);
  });

  it('saves a timed track as an activity', async () => {
    await importFile(app, TIMED_GPX, 'activity');
    expect(await app.runtime.activities.listActivities()).toMatchObject([
      { name: 'Morning run', type: 'run', statistics: { pointCount: 100, maxHr: 159 } },
    ]);
  });

  it('detects standalone waypoints that exist', async () => {
    await importFile(app, WAYPOINTS_GPX);
    await importFile(app, `<gpx>${WAYPOINT}<wpt lat="1" lon="2"/></gpx>`);
    expect(await app.runtime.waypoints.listWaypoints()).toMatchObject([{ name: 'Spring' }, { name: 'Waypoint' }]);
  });

  it('does not classify the reversed track as a duplicate', async () => {
    await importFile(app, TIMED_GPX);
    const { selection } = await pickFile(app, formatTrackGpx(generateTrackPoints(100).reverse()));
    expect(selection.lines).toHaveLength(1);
  });
});

describe.each(['route', 'activity'])('saving an import as a %s', (target) => {
  async function saveLongFile() {
    await pickFile(app, LONG_GPX);
    fileImport.selectTarget(target);
    return fileImport.saveSelection();
  }

  it('detects the same track in another encoding and under another file name', async () => {
    const [savedId] = await importFile(app, TIMED_GPX, target);
    await pickFile(app, Buffer.from(`\uFEFF${TIMED_GPX}`, 'utf16le'), 'copy.gpx');
    fileImport.selectTarget(target);
    expect(fileImport.store.getState()).toMatchObject({
      preview: { lines: [{ savedIds: { [target]: savedId } }] },
      selection: { lines: [] },
    });
  });

  it('stores nothing and returns to the preview when it is canceled', async () => {
    runDuringStep('saving', fileImport.cancelSaving);
    expect(await saveLongFile()).toBeNull();
    expect(fileImport.store.getState().step).toBe('preview');
    expect(await countStoredRows()).toBe(0);
  });

  it('stores nothing and returns to the preview when the disk fills', async () => {
    runDuringStep('saving', () => app.standIns.disk.store.setState({ mode: 'full' }));
    await expect(saveLongFile()).rejects.toThrow();
    expect(fileImport.store.getState().step).toBe('preview');
    expect(await countStoredRows()).toBe(0);
  });

  it('stores nothing when the process dies', async () => {
    const restart = new Promise((resolve) => runDuringStep('saving', () => resolve(app.restartProcess())));
    void saveLongFile();
    app = await restart;
    expect(await countStoredRows()).toBe(0);
  });

  it('stores nothing when the data is wiped meanwhile', async () => {
    const wipe = new Promise((resolve) => runDuringStep('saving', () => resolve(fileImport.wipeData())));
    void saveLongFile();
    await wipe;
    expect(await countStoredRows()).toBe(0);
  });
});
