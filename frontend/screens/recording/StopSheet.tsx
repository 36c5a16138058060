import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { ACTIVITY_TYPES } from '@tarnway/core/track/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ACTIVITY_TYPE_ICONS } from '../../components/activity-type-icons';
import { Button } from '../../components/Button';
import { ChipGroup } from '../../components/ChipGroup';
import { Grid } from '../../components/Grid';
import { InsetList } from '../../components/InsetList';
import { LiveValueTile } from '../../components/live-values/LiveValueTile';
import { Sheet } from '../../components/Sheet';
import { SwitchRow } from '../../components/SwitchRow';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { suggestActivityName, suggestActivityType } from '../../features/recording/suggest-label';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { DiscardDialog } from './DiscardDialog';
import { useOutingEnd } from './useOutingEnd';

/** Open while it is mounted. */
export function StopSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { recording, services } = useRuntime();
  const navigation = useAppNavigation();
  const [{ statistics, startedAtMs }] = useState(recording.store.getState);
  const [type, setType] = useState(() => suggestActivityType(statistics));
  const [typedName, setTypedName] = useState<string | null>(null);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const { guidanceSwitch, sharingSwitch, endOuting } = useOutingEnd();
  const defaultName = suggestActivityName(type, startedAtMs ?? services.clock.getNowMs());
  const [saveRecording, isSaving] = useAsyncAction(async () => {
    const activityId = await recording.saveRecording({ name: typedName?.trim() || defaultName, type });
    if (activityId) navigation.navigate('ActivityDetail', { activityId });
    await endOuting();
  });
  const typeOptions = ACTIVITY_TYPES.map((value) => ({
    value,
    icon: ACTIVITY_TYPE_ICONS[value],
    label: t(`common.activityTypes.${value}`),
  }));
  const footer = (
    <>
      <Button
        variant="tinted"
        tone="danger"
        label={t('recording.stopSheet.discard')}
        isDisabled={isSaving}
        onPress={() => setIsDiscarding(true)}
      />
      <Button
        isFlexible
        icon="checkmark"
        label={t('common.actions.save')}
        isLoading={isSaving}
        onPress={saveRecording}
      />
    </>
  );
  return (
    <>
      <Sheet isOpen title={t('recording.stopSheet.title')} footer={footer} onClose={onClose}>
        <Grid>
          <LiveValueTile id="distance" />
          <LiveValueTile id="movingTime" />
          <LiveValueTile id="ascent" />
        </Grid>
        <TextField
          selectTextOnFocus
          label={t('common.name')}
          value={typedName ?? defaultName}
          placeholder={defaultName}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={setTypedName}
        />
        <ChipGroup
          label={t('recording.stopSheet.type')}
          options={typeOptions}
          selectedValue={type}
          onSelect={setType}
        />
        {(guidanceSwitch || sharingSwitch) && (
          <InsetList>
            {guidanceSwitch && <SwitchRow icon="navigate" tone="route" {...guidanceSwitch} />}
            {sharingSwitch && <SwitchRow icon="radio" {...sharingSwitch} />}
          </InsetList>
        )}
      </Sheet>
      {isDiscarding && <DiscardDialog onDiscarded={endOuting} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}
