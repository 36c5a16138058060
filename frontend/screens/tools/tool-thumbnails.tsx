import { View } from 'react-native';
import { useSharedValue } from 'react-native-reanimated';
import Svg, { Path, Rect } from 'react-native-svg';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import { radius } from '../../styles/tokens';
import { CompassRose } from '../compass/CompassRose';
import { DiagramPoint } from '../gis-tool/diagram-parts';
import { HorizonDial } from '../horizon/HorizonDial';

const THUMBNAIL_WIDTH = 120;
const THUMBNAIL_HEIGHT = 104;
const TREND_PATH = 'M0 24C8 24 9 12 17 12S27 21 35 21 45 4 53 4 62 12 68 10';

export function DashboardThumbnail() {
  const styles = useStyles();
  const { action } = useTheme().tones;
  return (
    <View style={styles.dashboard}>
      <Row style={[styles.tile, styles.leadingTile]}>
        <Icon name="speedometer" size={24} tone="action" />
        <Svg width={68} height={32}>
          <Path d={`${TREND_PATH}V32H0z`} fill={action.badge} />
          <Path d={TREND_PATH} fill="none" stroke={action.main} strokeWidth={2.5} />
        </Svg>
      </Row>
      <View style={styles.tileRow}>
        <View style={styles.tile}>
          <Icon name="heart" tone="danger" />
        </View>
        <View style={styles.tile}>
          <Icon name="stopwatch" tone="route" />
        </View>
      </View>
    </View>
  );
}

export function CompassThumbnail() {
  return (
    <View style={useStyles().compass}>
      <CompassRose size={THUMBNAIL_WIDTH} isThumbnail />
    </View>
  );
}

export function HorizonThumbnail() {
  const pitchDeg = useSharedValue(4);
  const rollDeg = useSharedValue(12);
  return <HorizonDial size={THUMBNAIL_WIDTH} isThumbnail pitchDeg={pitchDeg} rollDeg={rollDeg} />;
}

export function GisThumbnail() {
  const { colors, tones } = useTheme();
  return (
    <Svg width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT}>
      <Rect width={THUMBNAIL_WIDTH} height={THUMBNAIL_HEIGHT} rx={radius.tile} fill={colors.card} />
      <Path d="M30 0v104M60 0v104M90 0v104M0 26h120M0 52h120M0 78h120" stroke={tones.route.tint} strokeWidth={1.5} />
      <Path d="M30 78V42a36 36 0 0 1 27 12.5z" fill={tones.route.badge} />
      <Path d="M30 78V16" stroke={colors.secondaryText} strokeDasharray="3 3" />
      <Path d="M30 78 90 26" stroke={colors.text} strokeWidth={2.5} />
      <DiagramPoint x={30} y={78} letter="A" />
      <DiagramPoint x={90} y={26} letter="B" />
    </Svg>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  dashboard: { width: THUMBNAIL_WIDTH, height: THUMBNAIL_HEIGHT, gap: 6 },
  tileRow: { flex: 1, flexDirection: 'row', gap: 6 },
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.tile,
    backgroundColor: colors.card,
  },
  leadingTile: { flex: 1.25 },
  compass: { transform: [{ rotate: '36deg' }] },
}));
