import { clearMapLog, mapLog } from '@tarnway/dev/testing/react-native-maps-mock';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, Text } from 'react-native';
import { NativeMapView } from './NativeMapView';

const mockFiles = new Map();
let mockIsFocused = true;

jest.mock('react-native-maps', () => require('@tarnway/dev/testing/react-native-maps-mock'));
jest.mock('@react-navigation/native', () => ({ useIsFocused: () => mockIsFocused }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(directory, name) {
    const uri = `${directory}/${name}`;
    return {
      uri,
      exists: mockFiles.has(uri),
      size: mockFiles.get(uri)?.length ?? 0,
      write: (bytes) => mockFiles.set(uri, bytes),
    };
  },
}));

const isAndroid = Platform.OS === 'android';
/** The longitude span of the 256 point wide test map at zoom 10. */
const ZOOM_10_SPAN_DEG = 360 / 2 ** 10;
const PACK_PROPS = { urlTemplate: 'file:///tiles/{z}/{x}/{y}', tileCachePath: '/tiles', offlineMode: true };
const createTileLayer = (id, overlayProps) => ({
  id,
  minZoom: 10,
  maxNativeZoom: 14,
  tileSize: 512,
  source: { getNativeOverlayProps: () => overlayProps },
});
const PACK_LAYER = createTileLayer('pack', PACK_PROPS);
const ONLINE_LAYER = createTileLayer('online', { urlTemplate: 'https://tiles.invalid/{z}/{x}/{y}' });
const TRACK = {
  id: 'track',
  color: 'red',
  coordinates: [
    [8, 46],
    [8.1, 46.1],
  ],
};
const ARROW = { id: 'arrow', position: { lat: 46, lon: 8 }, size: 20, rotationDeg: 100, content: <Text>Arrow</Text> };

const listProps = (testId) => screen.queryAllByTestId(testId).map((element) => element.props);
const getMapProps = () => screen.getByTestId('MapView').props;
const fireMapEvent = (name, payload) => fireEvent(screen.getByTestId('MapView'), name, payload);

function renderMap(initialProps = {}) {
  const props = {
    ref: createRef(),
    size: { width: 256, height: 512 },
    initialCamera: { center: { lat: 46, lon: 8 }, zoom: 10 },
    bottomInset: 0,
    isInteractive: true,
    onCameraChange: jest.fn(),
    ...{ tileLayers: [], polygons: [], lineGroups: [], markers: [], ...initialProps },
  };
  render(<NativeMapView {...props} />);
  return {
    ...props,
    updateProps: (changes = {}) => screen.rerender(<NativeMapView {...Object.assign(props, changes)} />),
    moveCamera: (move) => act(() => props.ref.current.moveCamera(move)),
  };
}

function renderReadyMap(initialProps) {
  const map = renderMap(initialProps);
  fireMapEvent('mapReady');
  clearMapLog();
  return map;
}

beforeEach(() => {
  mockFiles.clear();
  mockIsFocused = true;
  clearMapLog();
});

describe('tiles', () => {
  it('replaces the base map with a 256 px grid tile on disk', () => {
    renderReadyMap({ tileLayers: [ONLINE_LAYER] });

    const [grid, online] = listProps('UrlTile');
    const png = Buffer.from(mockFiles.get(grid.urlTemplate));
    expect([png.toString('latin1', 1, 4), png.readUInt32BE(16), png.readUInt32BE(20)]).toEqual(['PNG', 256, 256]);
    expect(grid).toMatchObject({ shouldReplaceMapContent: true, maximumNativeZ: 22 });
    expect(online.shouldReplaceMapContent).toBeUndefined();
    expect(getMapProps().mapType).toBe(isAndroid ? 'none' : undefined);
  });

  it('rewrites a truncated grid tile', () => {
    mockFiles.set('file:///cache/grid-tile.png', new Uint8Array(10));

    renderReadyMap();

    expect(mockFiles.get('file:///cache/grid-tile.png').length).toBeGreaterThan(100);
  });

  it('scales a pack above its last zoom instead of ending it', () => {
    renderReadyMap({ tileLayers: [PACK_LAYER] });

    const [, pack] = listProps('UrlTile');
    expect(pack).toMatchObject({ ...PACK_PROPS, minimumZ: 10, maximumNativeZ: 14, tileSize: 512 });
    expect(pack.maximumZ).toBeUndefined();
  });

  it('gives tiles negative and lines positive zIndex values that ascend', () => {
    renderReadyMap({ tileLayers: [PACK_LAYER, ONLINE_LAYER], lineGroups: [[TRACK]] });

    expect(listProps(/UrlTile|Polyline/).map((props) => props.zIndex)).toEqual([-3, -2, -1, 1, 2]);
  });

  it('mounts the track again after a new tile layer', () => {
    const map = renderReadyMap({ tileLayers: [PACK_LAYER], lineGroups: [[TRACK]] });

    map.updateProps({ tileLayers: [PACK_LAYER, ONLINE_LAYER] });

    expect(mapLog.mountedComponents).toEqual(['UrlTile', 'UrlTile', 'UrlTile', 'Polyline', 'Polyline']);
  });
});

describe('lines and markers', () => {
  it('draws dashes with butt caps', () => {
    renderReadyMap({ lineGroups: [[{ ...TRACK, style: 'dashed' }]] });

    expect(listProps('Polyline')).toMatchObject([{ lineDashPattern: [6, 6], lineCap: 'butt' }]);
  });

  it('does not render a line again while its coordinates are unchanged', () => {
    const map = renderReadyMap({ lineGroups: [[TRACK]] });

    map.updateProps({ lineGroups: [[{ ...TRACK }]] });

    expect(mapLog.renderCount).toBe(0);
  });

  it('puts a pressable marker above a decorative one', () => {
    renderReadyMap({ markers: [{ ...ARROW, id: 'waypoint', onPress() {} }, ARROW] });

    const [waypoint, arrow] = listProps('Marker');
    expect(waypoint.zIndex).toBeGreaterThan(arrow.zIndex);
  });

  it('rotates a marker natively on Android, and its content against the heading on iOS', () => {
    renderReadyMap({ markers: [ARROW] }).moveCamera({ headingDeg: 30 });

    expect(listProps('Marker')).toMatchObject([{ rotation: 100, flat: true, anchor: { x: 0.5, y: 0.5 } }]);
    expect(JSON.stringify(screen.toJSON()).includes('{"rotate":"70deg"}')).toBe(!isAndroid);
  });
});

it('raises the logo above bottomInset without moving the center', () => {
  renderReadyMap({ bottomInset: 100 });

  expect(getMapProps()).toMatchObject(
    isAndroid
      ? { mapPadding: { top: 100, bottom: 100 } }
      : { appleLogoInsets: { bottom: 100 }, legalLabelInsets: { bottom: 100 } },
  );
});

describe('camera', () => {
  it('sets a zoom as a camera on Android, and as a region on iOS', () => {
    renderReadyMap().moveCamera({ center: { lat: 47, lon: 9 }, zoom: 11 });

    expect(mapLog.commands).toMatchObject([
      isAndroid
        ? ['setCamera', { center: { latitude: 47, longitude: 9 }, zoom: 11, heading: 0 }]
        : ['animateToRegion', { latitude: 47, longitude: 9, longitudeDelta: ZOOM_10_SPAN_DEG / 2 }, 0],
    ]);
  });

  it('pans and turns without changing the zoom', () => {
    renderReadyMap().moveCamera({ center: { lat: 47, lon: 9 }, headingDeg: 90 });

    expect(mapLog.commands).toEqual([
      ['animateCamera', { center: { latitude: 47, longitude: 9 }, heading: 90 }, expect.anything()],
    ]);
  });

  it('defers a move until the map is ready', () => {
    renderMap().moveCamera({ center: { lat: 47, lon: 9 } });
    expect(mapLog.commands).toEqual([]);

    fireMapEvent('mapReady');

    const center = { latitude: 47, longitude: 9 };
    expect(mapLog.commands).toMatchObject([isAndroid ? ['setCamera', { center }] : ['animateToRegion', center, 0]]);
  });

  it.each([
    ['north up', 0, ZOOM_10_SPAN_DEG],
    ['turned by 90°', 90, 2 * ZOOM_10_SPAN_DEG],
    ['across the antimeridian', 0, isAndroid ? ZOOM_10_SPAN_DEG - 360 : ZOOM_10_SPAN_DEG],
  ])('derives the zoom of a map that is %s', (_description, headingDeg, longitudeDelta) => {
    const map = renderReadyMap();
    map.moveCamera({ headingDeg });

    fireMapEvent('regionChangeComplete', { latitude: 0, longitude: 179.9, latitudeDelta: 0.5, longitudeDelta });

    expect(map.onCameraChange).toHaveBeenLastCalledWith({
      center: { lat: expect.closeTo(0), lon: 179.9 },
      zoom: expect.closeTo(10, 6),
    });
  });
});

describe('focus', () => {
  it('unmounts a covered map only on Android', () => {
    const map = renderReadyMap();

    mockIsFocused = false;
    map.updateProps();

    expect(listProps('MapView')).toHaveLength(isAndroid ? 0 : 1);
  });

  it('returns with the last zoom and with a move that was made while it was covered', () => {
    const map = renderReadyMap();
    fireMapEvent('regionChangeComplete', { latitude: 46, longitude: 8, latitudeDelta: 0.01, longitudeDelta: 0.01 });
    mockIsFocused = false;
    map.updateProps();
    map.moveCamera({ center: { lat: 47, lon: 9 } });

    mockIsFocused = true;
    map.updateProps();

    expect(getMapProps().initialRegion).toMatchObject({ latitude: 47, longitudeDelta: expect.closeTo(0.01, 8) });
  });
});

describe('gestures', () => {
  const coordinate = { latitude: 46.5, longitude: 8.5 };

  it('reports a drag as a user pan', () => {
    const { onUserPan } = renderReadyMap({ onUserPan: jest.fn() });

    fireMapEvent('panDrag');

    expect(onUserPan).toHaveBeenCalledTimes(1);
  });

  it('reports the position of a long press', () => {
    const { onLongPress } = renderReadyMap({ onLongPress: jest.fn() });

    fireMapEvent('longPress', { nativeEvent: { coordinate } });

    expect(onLongPress).toHaveBeenCalledWith({ lat: 46.5, lon: 8.5 });
  });

  it.each([
    ['press', 1],
    ['marker-press', 0],
  ])('calls onPress for the action %s %d times', (action, expectedCount) => {
    const { onPress } = renderReadyMap({ onPress: jest.fn() });

    fireMapEvent('press', { nativeEvent: { coordinate, action } });

    expect(onPress).toHaveBeenCalledTimes(expectedCount);
  });
});
