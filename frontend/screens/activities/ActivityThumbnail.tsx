import type { LatLon } from '@tarnway/core/geo/types';
import { StyleSheet, View } from 'react-native';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { TrackShape } from '../../components/TrackShape';
import { useTheme } from '../../contexts/ThemeContext';
import type { SavedActivity } from '../../features/activities/types';
import { radius } from '../../styles/tokens';

interface ActivityThumbnailProps {
  activity: Pick<SavedActivity, 'thumbnail' | 'type'>;
  width: number;
  height?: number;
  lineWidth?: number;
  cursor?: LatLon | null;
}

/** The shape of the track, or the icon of the type for an activity without GPS. */
export function ActivityThumbnail({ activity, width, height = width, ...shapeProps }: ActivityThumbnailProps) {
  const { tones } = useTheme();
  return (
    <View style={[styles.thumbnail, { width, height }]}>
      <GradientFill name="thumbnail" direction="diagonal" />
      <View>
        {activity.thumbnail.length > 0 ? (
          <TrackShape
            {...shapeProps}
            segments={activity.thumbnail}
            width={width}
            height={height}
            color={tones.record.main}
          />
        ) : (
          <Icon name={ACTIVITY_TYPE_ICONS[activity.type]} size={0.4 * height} tone="action" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  thumbnail: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden', borderRadius: radius.tile },
});
