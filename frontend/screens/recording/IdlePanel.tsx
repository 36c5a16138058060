import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Row } from '../../components/Flex';
import { IconBadge } from '../../components/IconBadge';
import { MapPanel } from '../../components/MapPanel';
import { TitleBlock } from '../../components/TitleBlock';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useFormatter } from '../../hooks/useFormatter';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useStoreValue } from '../../hooks/useStoreValue';
import { SensorsPill } from '../sensors/SensorsPill';
import { RecordButton } from './RecordButton';
import { SIGNAL_APPEARANCES, useGpsStatus } from './useGpsStatus';
import { useLocationProblem, type LocationProblem } from './useLocationProblem';

function SignalRow() {
  const { t } = useTranslation();
  const { formatShortLength } = useFormatter();
  const { signal: currentSignal, accuracy } = useGpsStatus();
  // The map turns GPS on, so here it is off only for a moment.
  const signal = currentSignal === 'off' ? 'searching' : currentSignal;
  const elevation = useStoreValue(useRuntime().location.store, ({ fix }) =>
    fix && fix.ele !== null ? formatShortLength(fix.ele).text : null,
  );
  const fixSummary = elevation
    ? t('location.signal.accuracyAndElevation', { accuracy, elevation })
    : t('location.signal.accuracy', { accuracy });
  return (
    <Row gap="md">
      <IconBadge {...SIGNAL_APPEARANCES[signal]} />
      <TitleBlock
        title={t(`location.signal.${signal}`)}
        subtitle={signal === 'good' ? fixSummary : t('location.signal.hint')}
      />
      <SensorsPill />
    </Row>
  );
}

function ProblemRow({ problem: { title, summary, action, needsSettings } }: { problem: LocationProblem }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <Row gap="md">
      {!isNarrow && <IconBadge icon="location" tone={needsSettings ? 'danger' : 'action'} />}
      <TitleBlock title={title} subtitle={summary} />
      <Button size="small" variant={needsSettings ? 'primary' : 'tinted'} {...action} />
    </Row>
  );
}

export function IdlePanel() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const problem = useLocationProblem();
  const footer = (
    <Row>
      <RecordButton isDisabled={problem?.needsSettings} />
      <Button
        isFlexible
        size="large"
        variant="tinted"
        tone="route"
        icon={isNarrow ? undefined : 'navigate'}
        label={t('recording.actions.followRoute')}
        isDisabled={problem?.needsSettings}
        onPress={() => navigation.navigate('Tabs', { screen: 'Routes' })}
      />
    </Row>
  );
  return <MapPanel footer={footer}>{problem ? <ProblemRow problem={problem} /> : <SignalRow />}</MapPanel>;
}
