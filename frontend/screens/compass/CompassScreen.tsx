import { useFocusEffect } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { InstrumentStage } from '../../components/instruments/InstrumentStage';
import { useAnimatedAngle } from '../../components/instruments/useAnimatedAngle';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useCurrentFix } from '../../hooks/useCurrentFix';
import { useSetting } from '../../hooks/useSetting';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { RootScreenProps } from '../../navigation/types';
import { LocationOffNotice } from '../tools/LocationOffNotice';
import { CompassDial } from './CompassDial';
import { HeadingReadout } from './HeadingReadout';
import { TargetCard } from './TargetCard';
import { useHeadingSelector } from './useCompassReading';
import { useCompassTarget } from './useCompassTarget';

const NORTH_REFERENCES = ['true', 'magnetic'] as const;

export function CompassScreen({ route }: RootScreenProps<'Compass'>) {
  const { t } = useTranslation();
  const { orientation } = useRuntime();
  const [northReference, setNorthReference] = useSetting('northReference');
  const [waypointId, setWaypointId] = useState(route.params?.waypointId ?? null);
  const hasCompass = useStoreValue(orientation.store, (state) => state.hasCompass);
  const needsCalibration = useStoreValue(orientation.store, (state) => state.needsCalibration);
  const selectHeadingDeg = useHeadingSelector();
  const hasHeading = useStoreValue(orientation.store, (state) => selectHeadingDeg(state) !== null);
  const headingDeg = useAnimatedAngle(selectHeadingDeg);
  const target = useCompassTarget(waypointId);
  useFocusEffect(orientation.acquireSensors);
  useCurrentFix();

  return (
    <Screen title={t('compass.title')}>
      {!hasCompass && (
        <Notice icon="walk" tone="action" title={t('compass.noSensor.title')} message={t('compass.noSensor.message')} />
      )}
      {needsCalibration && (
        <Notice
          icon="infinite"
          tone="premium"
          title={t('compass.calibration.title')}
          message={t('compass.calibration.message')}
        />
      )}
      <HeadingReadout hasCompass={hasCompass} />
      <InstrumentStage
        renderInstrument={(size) => (
          <CompassDial
            size={size}
            headingDeg={headingDeg}
            hasHeading={hasHeading}
            targetBearingDeg={target?.bearingDeg ?? null}
          />
        )}
      />
      {(target || !hasCompass) && <LocationOffNotice />}
      <TargetCard target={target} onChoose={setWaypointId} />
      <SegmentedControl
        label={t('compass.northReference')}
        options={NORTH_REFERENCES.map((value) => ({ value, label: t(`compass.northReferences.${value}`) }))}
        selectedValue={northReference}
        onSelect={setNorthReference}
      />
    </Screen>
  );
}
