import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { LatLon } from '@tarnway/core/geo/types';

export type TabParamList = {
  Map: undefined;
  Activities: undefined;
  Routes: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  ActivityDetail: { activityId: string };
  ActivityMap: { activityId: string };
  ActivityTrim: { activityId: string };
  ActivityShare: { activityId: string };
  RouteDetail: { routeId: string };
  RouteMap: { routeId: string };
  RouteSearch: { query: string } | undefined;
  FileImport: undefined;
  Waypoints: undefined;
  WaypointEdit: { waypointId: string } | { position: LatLon | null; routeId?: string };
  Layers: undefined;
  OfflineDownload: undefined;
  CustomMapSource: undefined;
  Terrain: { routeId: string } | { activityId: string } | undefined;
  LiveShare: undefined;
  Sensors: undefined;
  UploadSites: undefined;
  StravaLink: undefined;
  Tools: undefined;
  Dashboard: undefined;
  DashboardEdit: undefined;
  Compass: { waypointId: string } | undefined;
  Horizon: undefined;
  GisTool: undefined;
  About: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<RootStackParamList, Name>;
