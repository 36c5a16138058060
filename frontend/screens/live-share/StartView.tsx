import { DEFAULT_SESSION_DURATION_S, MAX_SESSION_DURATION_S } from '@tarnway/core/api/live-share';
import { isSameDay } from 'date-fns/isSameDay';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Column, Row } from '../../components/Flex';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useNowMs } from '../../hooks/useNowMs';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatClockTime, formatTimeSpan } from '../../i18n/formatter';
import { PendingStopNotice } from './PendingStopNotice';
import { PositionCard } from './PositionCard';

const DURATIONS_S = [3600, DEFAULT_SESSION_DURATION_S, 8 * 3600, 12 * 3600, MAX_SESSION_DURATION_S];

function DurationPicker({ durationS, onSelect }: { durationS: number; onSelect(durationS: number): void }) {
  const { t } = useTranslation();
  const nowMs = useNowMs();
  const endMs = nowMs + durationS * 1000;
  const endKey = isSameDay(nowMs, endMs) ? 'endsAt' : 'endsTomorrowAt';
  return (
    <Column gap="sm">
      <Row justify="space-between" isWrapping>
        <AppText variant="label">{t('liveShare.duration.title')}</AppText>
        <AppText variant="small" tone="neutral">
          {t(`liveShare.duration.${endKey}`, { time: formatClockTime(endMs) })}
        </AppText>
      </Row>
      <SegmentedControl
        label={t('liveShare.duration.title')}
        options={DURATIONS_S.map((value) => ({ value, label: formatTimeSpan(value) }))}
        selectedValue={durationS}
        onSelect={onSelect}
      />
    </Column>
  );
}

export function StartView() {
  const { t } = useTranslation();
  const { liveShare } = useRuntime();
  const hasEnded = useStoreValue(liveShare.store, (state) => state.hasEnded);
  const [durationS, setDurationS] = useState(DEFAULT_SESSION_DURATION_S);
  const [startSharing, isStarting] = useAsyncAction(() => liveShare.startSharing(durationS));
  return (
    <Screen
      hasOfflineBar
      title={t('liveShare.title')}
      footer={
        <Button isFlexible icon="radio" label={t('liveShare.start')} isLoading={isStarting} onPress={startSharing} />
      }
    >
      {hasEnded && (
        <Notice
          icon="flag"
          tone="action"
          title={t('liveShare.ended.title')}
          message={t('liveShare.ended.message')}
          onDismiss={liveShare.dismissEndNotice}
        />
      )}
      <PendingStopNotice />
      <PositionCard>
        <CardHeading
          icon="people"
          tone="success"
          title={t('liveShare.intro.title')}
          subtitle={t('liveShare.intro.subtitle')}
        />
        <DurationPicker durationS={durationS} onSelect={setDurationS} />
      </PositionCard>
      <Card>
        <InsetList>
          <ListRow icon="radio" title={t('liveShare.intro.interval')} subtitle={t('liveShare.intro.intervalDetail')} />
          <ListRow
            icon="lock-closed"
            tone="route"
            title={t('liveShare.intro.privacy')}
            subtitle={t('liveShare.intro.privacyDetail')}
          />
        </InsetList>
      </Card>
    </Screen>
  );
}
