import { format } from 'date-fns/format';
import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { AreaChart } from '../../components/chart/AreaChart';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Pill } from '../../components/Pill';
import { createThemedStyles, useTheme } from '../../contexts/ThemeContext';
import type { ActivityDetail } from '../../features/activities/types';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { spacing } from '../../styles/tokens';
import { ActivityThumbnail } from './ActivityThumbnail';
import { KeyStatistics } from './KeyStatistics';

const PICTURE_ASPECT_RATIO = 4 / 3;

/** The shared image. It has no map, so it neither reveals the place nor copies tiles. */
export function ShareCard({ activity, ref }: { activity: ActivityDetail; ref: Ref<View> }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const [{ width }, handleLayout] = useLayoutSize();
  const { name, type, startedAtMs, statistics, summary } = activity;
  return (
    // Android can capture only a view that it has not flattened.
    <View ref={ref} collapsable={false} style={styles.card}>
      <Row style={styles.header}>
        <GradientFill name="header" />
        <View>
          <BrandMark size={28} />
        </View>
        <Column isFlexible>
          <AppText variant="label" weight="bold" color={colors.onHeader}>
            {t('common.appName')}
          </AppText>
        </Column>
        <Pill tone="action" icon={ACTIVITY_TYPE_ICONS[type]} label={t(`common.activityTypes.${type}`)} />
      </Row>
      <Column gap="md" style={styles.body}>
        <View onLayout={handleLayout} style={styles.picture}>
          {width > 0 && (
            <ActivityThumbnail
              activity={{ type, thumbnail: summary.segments }}
              width={width}
              height={width / PICTURE_ASPECT_RATIO}
              lineWidth={3.5}
            />
          )}
        </View>
        <Column>
          <AppText variant={isNarrow ? 'heading' : 'title'} numberOfLines={3}>
            {name}
          </AppText>
          <AppText variant="small" tone="neutral">
            {format(startedAtMs, 'EEEE, MMMM d, y')}
          </AppText>
        </Column>
        <KeyStatistics statistics={statistics} size={isNarrow ? 'heading' : 'title'} />
      </Column>
      {summary.series.elevation.length > 1 && (
        <AreaChart series={summary.series.elevation} height={64} tone="action" minYSpan={30} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { backgroundColor: colors.card },
  header: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  body: { padding: spacing.lg },
  picture: { aspectRatio: PICTURE_ASPECT_RATIO, overflow: 'hidden' },
}));
