/** Mirrors the JavaScript side of react-native-maps 1.29 for Jest. Each component renders a view with its props. */
import { Component, createElement } from 'react';
import { View, type ViewProps } from 'react-native';
import type { LatLng, MapViewProps } from 'react-native-maps';

/** What the app has sent to the native map. */
export const mapLog = {
  commands: [] as [name: string, ...commandArguments: unknown[]][],
  /** In the order of mounting, which is the stacking order on Apple Maps. */
  mountedComponents: [] as string[],
  renderCount: 0,
  coordinateCount: 0,
};

export function clearMapLog(): void {
  Object.assign(mapLog, { commands: [], mountedComponents: [], renderCount: 0, coordinateCount: 0 });
}

function createFeatureComponent(testID: string) {
  return class MapFeature extends Component<ViewProps & { coordinates?: LatLng[] }> {
    override componentDidMount() {
      mapLog.mountedComponents.push(testID);
    }

    override render() {
      mapLog.renderCount++;
      mapLog.coordinateCount += this.props.coordinates?.length ?? 0;
      return createElement(View, { ...this.props, testID });
    }
  };
}

export const UrlTile = createFeatureComponent('UrlTile');
export const Polygon = createFeatureComponent('Polygon');
export const Polyline = createFeatureComponent('Polyline');
export const Marker = createFeatureComponent('Marker');

function createCommand(name: string) {
  return (...commandArguments: unknown[]) => void mapLog.commands.push([name, ...commandArguments]);
}

/** Mounts its children only after the test fires `mapReady`. */
export default class MapView extends Component<MapViewProps> {
  override state = { isReady: false };
  animateCamera = createCommand('animateCamera');
  animateToRegion = createCommand('animateToRegion');
  setCamera = createCommand('setCamera');

  override render() {
    const onMapReady = () => this.setState({ isReady: true }, () => this.props.onMapReady?.());
    const viewProps = { ...this.props, testID: 'MapView', onMapReady } as ViewProps;
    return createElement(View, viewProps, this.state.isReady ? this.props.children : null);
  }
}
