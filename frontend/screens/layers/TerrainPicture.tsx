import { StyleSheet } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { illustrationColors as palette } from '../../styles/illustration-colors';
import { brandColors, mapColors } from '../../styles/theme';

const ROUTE_PATH = 'M30 70c6-9 26-6 22-15s-14-5-11-13 5-8 4-15';

/** A mountain with a route, which fills its parent. */
export function TerrainPicture() {
  return (
    <Svg
      viewBox="0 0 100 69"
      width="100%"
      height="100%"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={100} height={69} fill={palette.skyTop} />
      <Path d="M0 38 14 24l16 16 34 2 18-20 18 18v29H0z" fill={palette.distantRange} />
      <Path d="M0 58 27 28l4 3 15-21 17 23 5-2 32 28v10H0z" fill={palette.mountain} />
      <Path d="m46 10 17 23 5-2 32 28v10H62l-5-24-8-12z" fill={palette.mountainShadow} />
      <Path d="m46 10 9 12-5-1-3 4-4-4-6 2z" fill={brandColors.white} />
      <Path d="M0 52c22-8 38 6 60 5s28-8 40-6v18H0z" fill={palette.nearMeadow} />
      <Path d={ROUTE_PATH} fill="none" stroke={mapColors.casing} strokeWidth={4} strokeLinecap="round" />
      <Path d={ROUTE_PATH} fill="none" stroke={mapColors.route} strokeWidth={2} strokeLinecap="round" />
    </Svg>
  );
}
