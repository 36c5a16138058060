import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccessibilityLayer } from '../components/modal-stack';
import { AboutScreen } from '../screens/about/AboutScreen';
import { ActivityDetailScreen } from '../screens/activities/ActivityDetailScreen';
import { ActivityMapScreen } from '../screens/activities/ActivityMapScreen';
import { ActivityShareScreen } from '../screens/activities/ActivityShareScreen';
import { ActivityTrimScreen } from '../screens/activities/ActivityTrimScreen';
import { CompassScreen } from '../screens/compass/CompassScreen';
import { DashboardScreen } from '../screens/dashboard/DashboardScreen';
import { DashboardEditScreen } from '../screens/dashboard/DashboardEditScreen';
import { FileImportScreen } from '../screens/file-import/FileImportScreen';
import { GisToolScreen } from '../screens/gis-tool/GisToolScreen';
import { HorizonScreen } from '../screens/horizon/HorizonScreen';
import { CustomMapSourceScreen } from '../screens/layers/CustomMapSourceScreen';
import { LayersScreen } from '../screens/layers/LayersScreen';
import { LiveShareScreen } from '../screens/live-share/LiveShareScreen';
import { OfflineDownloadScreen } from '../screens/offline-download/OfflineDownloadScreen';
import { RouteSearchScreen } from '../screens/route-search/RouteSearchScreen';
import { RouteDetailScreen } from '../screens/routes/RouteDetailScreen';
import { RouteMapScreen } from '../screens/routes/RouteMapScreen';
import { SensorsScreen } from '../screens/sensors/SensorsScreen';
import { TerrainScreen } from '../screens/terrain/TerrainScreen';
import { ToolsScreen } from '../screens/tools/ToolsScreen';
import { StravaLinkScreen } from '../screens/uploads/StravaLinkScreen';
import { UploadSitesScreen } from '../screens/uploads/UploadSitesScreen';
import { WaypointEditScreen } from '../screens/waypoints/WaypointEditScreen';
import { WaypointsScreen } from '../screens/waypoints/WaypointsScreen';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

/** From iOS 26 on, a swipe anywhere goes back by default, which competes with drags on maps, charts and sliders. */
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

export function StackNavigator() {
  return (
    <AccessibilityLayer>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ActivityDetail" component={ActivityDetailScreen} />
        <Stack.Screen name="ActivityMap" component={ActivityMapScreen} />
        <Stack.Screen name="ActivityTrim" component={ActivityTrimScreen} />
        <Stack.Screen name="ActivityShare" component={ActivityShareScreen} />
        <Stack.Screen name="RouteDetail" component={RouteDetailScreen} />
        <Stack.Screen name="RouteMap" component={RouteMapScreen} />
        <Stack.Screen name="RouteSearch" component={RouteSearchScreen} />
        <Stack.Screen name="FileImport" component={FileImportScreen} />
        <Stack.Screen name="Waypoints" component={WaypointsScreen} />
        <Stack.Screen name="WaypointEdit" component={WaypointEditScreen} />
        <Stack.Screen name="Layers" component={LayersScreen} />
        <Stack.Screen name="CustomMapSource" component={CustomMapSourceScreen} />
        <Stack.Screen name="OfflineDownload" component={OfflineDownloadScreen} />
        <Stack.Screen name="Terrain" component={TerrainScreen} />
        <Stack.Screen name="LiveShare" component={LiveShareScreen} />
        <Stack.Screen name="Sensors" component={SensorsScreen} />
        <Stack.Screen name="UploadSites" component={UploadSitesScreen} />
        <Stack.Screen name="StravaLink" component={StravaLinkScreen} />
        <Stack.Screen name="Tools" component={ToolsScreen} />
        <Stack.Screen name="Dashboard" component={DashboardScreen} />
        <Stack.Screen name="DashboardEdit" component={DashboardEditScreen} />
        <Stack.Screen name="Compass" component={CompassScreen} />
        <Stack.Screen name="Horizon" component={HorizonScreen} />
        <Stack.Screen name="GisTool" component={GisToolScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </AccessibilityLayer>
  );
}
