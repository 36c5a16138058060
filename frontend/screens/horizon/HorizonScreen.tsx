import { useFocusEffect } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import { InstrumentStage } from '../../components/instruments/InstrumentStage';
import { useAnimatedAngle } from '../../components/instruments/useAnimatedAngle';
import { Screen } from '../../components/Screen';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectAttitude, type OrientationState } from '../../features/orientation/orientation-state';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useStoreValue } from '../../hooks/useStoreValue';
import { AngleCard } from './AngleCard';
import { HorizonDial } from './HorizonDial';

const selectPitchDeg = (state: OrientationState) => selectAttitude(state)?.pitchDeg ?? null;
const selectRollDeg = (state: OrientationState) => selectAttitude(state)?.rollDeg ?? null;

export function HorizonScreen() {
  const { t } = useTranslation();
  const { orientation } = useRuntime();
  const pitchDeg = useAnimatedAngle(selectPitchDeg);
  const rollDeg = useAnimatedAngle(selectRollDeg);
  const reference = useStoreValue(orientation.store, (state) => (state.mountLevel ? 'mount' : state.posture));
  const [setMountLevel] = useAsyncAction(orientation.setMountLevel);
  const [resetMountLevel] = useAsyncAction(orientation.resetMountLevel);
  useFocusEffect(orientation.acquireSensors);

  const footer = (
    <>
      <Button
        variant="tinted"
        icon="refresh"
        label={t('horizon.reset')}
        isDisabled={reference !== 'mount'}
        onPress={resetMountLevel}
      />
      <Button isFlexible icon="locate" label={t('horizon.setLevel')} onPress={setMountLevel} />
    </>
  );
  return (
    <Screen title={t('horizon.title')} footer={footer}>
      <InstrumentStage renderInstrument={(size) => <HorizonDial size={size} pitchDeg={pitchDeg} rollDeg={rollDeg} />} />
      <Row gap="md">
        <AngleCard axis="pitchDeg" angleDeg={pitchDeg} />
        <AngleCard axis="rollDeg" angleDeg={rollDeg} />
      </Row>
      <AppText variant="small" tone="neutral" align="center">
        {t(`horizon.references.${reference}`)}
      </AppText>
    </Screen>
  );
}
