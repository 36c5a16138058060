import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Dialog } from '../../components/Dialog';
import { Column, Row } from '../../components/Flex';
import type { IconName } from '../../components/Icon';
import { IconBadge } from '../../components/IconBadge';
import { RoundButton } from '../../components/RoundButton';
import { Sheet } from '../../components/Sheet';
import { WAYPOINT_ICONS } from '../../components/waypoint-icons';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getWaypointLabel } from '../../features/guidance/alert-text';
import type { GuidanceState } from '../../features/guidance/guidance-store';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AlertSettings } from './AlertSettings';
import { useGuidanceState } from './useGuidanceState';

interface NextStop {
  icon: IconName;
  name: string;
  distanceM?: number;
  subtitle: string;
}

function describeNextStop({ status, arrival, progress, routeId, routeName }: GuidanceState, t: TFunction): NextStop {
  if (status === 'paused') return { icon: 'moon', name: t('guidance.paused'), subtitle: routeName };
  if (arrival === 'routeEnd') return { icon: 'checkmark', name: t('guidance.completed'), subtitle: routeName };
  if (!progress?.nextWaypoint) {
    const name = t(routeId === null ? 'guidance.backtrack.finish' : 'guidance.finish');
    return { icon: 'golf', name, distanceM: progress?.distanceToEndM, subtitle: routeName };
  }
  const { waypoint, distanceM } = progress.nextWaypoint;
  const subtitle = t('guidance.nextOn', { routeName });
  return { icon: WAYPOINT_ICONS[waypoint.kind], name: getWaypointLabel(waypoint), distanceM, subtitle };
}

/** A long name is shortened; the distance never is. */
function NextStopTitle({ hasIcon }: { hasIcon: boolean }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatter();
  const { icon, name, distanceM, subtitle } = useGuidanceState((state) => describeNextStop(state, t));
  return (
    <Row isFlexible gap="md">
      {hasIcon && <IconBadge icon={icon} tone="route" />}
      <Column isFlexible>
        <Row accessible role="heading" style={styles.title}>
          <AppText variant="label" numberOfLines={1} style={styles.name}>
            {name}
          </AppText>
          {distanceM !== undefined && (
            <AppText variant="label" style={styles.distance}>
              {t('guidance.inDistance', { distance: formatDistance(distanceM).text })}
            </AppText>
          )}
        </Row>
        <AppText variant="caption" tone="neutral" numberOfLines={1}>
          {subtitle}
        </AppText>
      </Column>
    </Row>
  );
}

export function GuidanceHeading() {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  const [openModal, setOpenModal] = useState<'alerts' | 'stop' | null>(null);
  const [stopGuidance] = useAsyncAction(useRuntime().guidance.stopGuidance);
  const hasArrived = useGuidanceState((state) => state.arrival === 'routeEnd');
  const requestStop = () => (hasArrived ? stopGuidance() : setOpenModal('stop'));
  const closeModal = () => setOpenModal(null);
  const size = isNarrowScreen ? 'small' : 'medium';
  return (
    <Row>
      <NextStopTitle hasIcon={!isNarrowScreen} />
      <RoundButton
        size={size}
        icon="notifications-outline"
        label={t('guidance.alertSettings')}
        onPress={() => setOpenModal('alerts')}
      />
      <RoundButton size={size} icon="close" label={t('guidance.stop.action')} onPress={requestStop} />
      <Sheet isOpen={openModal === 'alerts'} title={t('alerts.settings.title')} onClose={closeModal}>
        <AlertSettings />
      </Sheet>
      <Dialog
        isOpen={openModal === 'stop'}
        icon="navigate"
        tone="danger"
        title={t('guidance.stop.title')}
        message={t('guidance.stop.message')}
        confirmButton={{ label: t('guidance.stop.confirm'), onPress: stopGuidance }}
        onClose={closeModal}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  title: { gap: 0 },
  name: { flexShrink: 1 },
  distance: { flexShrink: 0 },
});
