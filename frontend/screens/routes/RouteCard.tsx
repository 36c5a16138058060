import type { RouteListItem, RouteSource } from '@tarnway/core/route/types';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { AreaChart } from '../../components/chart/AreaChart';
import { Column, Row } from '../../components/Flex';
import { GradientFill } from '../../components/GradientFill';
import { Icon, type IconName } from '../../components/Icon';
import { Pill } from '../../components/Pill';
import { TitleBlock } from '../../components/TitleBlock';
import { TrackShape } from '../../components/TrackShape';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { spacing } from '../../styles/tokens';
import { RouteCoveragePill } from '../offline-packs/RouteCoveragePill';
import { RouteFacts } from './RouteFacts';
import { MIN_PROFILE_SPAN_M } from './RouteProfileChart';

const PICTURE_HEIGHT = 116;
const SOURCE_ICONS: Record<RouteSource, IconName> = {
  search: 'bookmark',
  import: 'document',
  activity: 'radio-button-on',
};

export const RouteCard = memo(function RouteCard({ route }: { route: RouteListItem }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tones } = useTheme();
  const isNarrow = useIsNarrowScreen();
  const { segments, profile } = route.thumbnail;
  return (
    <Card variant="flush" style={styles.card} onPress={() => navigation.navigate('RouteDetail', { routeId: route.id })}>
      {/* The order is reversed visually, so that a screen reader starts with the name. */}
      <Row style={styles.caption}>
        <TitleBlock title={route.name}>
          <RouteFacts {...route} />
        </TitleBlock>
        <Icon name="chevron-forward" size={18} tone="neutral" />
      </Row>
      <Row align="flex-end" style={styles.picture}>
        <GradientFill name="thumbnail" />
        <View>
          <TrackShape
            segments={segments}
            width={isNarrow ? 100 : 124}
            height={PICTURE_HEIGHT}
            color={tones.route.main}
            lineWidth={3}
          />
        </View>
        <Column isFlexible style={styles.profile}>
          {profile.length > 1 && <AreaChart series={profile} height={64} tone="route" minYSpan={MIN_PROFILE_SPAN_M} />}
        </Column>
        <Row gap="xs" style={styles.pills}>
          {!isNarrow && (
            <Pill variant="floating" icon={SOURCE_ICONS[route.source]} label={t(`routes.sources.${route.source}`)} />
          )}
          <RouteCoveragePill key={route.id} routeId={route.id} />
        </Row>
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'column-reverse', marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  picture: { height: PICTURE_HEIGHT, paddingLeft: spacing.xs, paddingRight: spacing.lg },
  profile: { paddingBottom: spacing.sm },
  pills: { position: 'absolute', top: spacing.md, right: spacing.md },
  caption: { paddingVertical: 10, paddingLeft: spacing.lg - 1, paddingRight: spacing.md },
});
