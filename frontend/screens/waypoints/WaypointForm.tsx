import type { LatLon } from '@tarnway/core/geo/types';
import { WAYPOINT_KINDS, type Waypoint } from '@tarnway/core/route/types';
import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { MAX_NOTE_LENGTH, normalizeName, normalizeNote } from '@tarnway/core/text/normalize-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChipGroup } from '../../components/ChipGroup';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { WAYPOINT_ICONS } from '../../components/waypoint-icons';
import { useRuntime } from '../../contexts/RuntimeContext';
import { UserError } from '../../features/errors/user-error';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { WaypointOptionsCard } from './WaypointOptionsCard';
import { WaypointPositionCard } from './WaypointPositionCard';

interface WaypointDraft extends Pick<Waypoint, 'name' | 'kind' | 'note' | 'routeId'> {
  /** Null while the coordinates are empty or invalid. */
  position: LatLon | null;
}

interface WaypointFormProps {
  /** Null for a new waypoint. */
  waypointId: string | null;
  initialDraft: WaypointDraft;
}

export function WaypointForm({ waypointId, initialDraft }: WaypointFormProps) {
  const { t } = useTranslation();
  const { waypoints, toasts } = useRuntime();
  const [draft, setDraft] = useState(initialDraft);
  const [hasTriedSaving, setHasTriedSaving] = useState(false);
  const guard = useDiscardGuard(JSON.stringify(draft) !== JSON.stringify(initialDraft));
  const { name, kind, note, position, routeId } = draft;
  // A waypoint can be saved without typing, which is slow with gloves.
  const defaultName = t(`waypoints.defaultNames.${kind}`);

  function updateDraft(changes: Partial<WaypointDraft>): void {
    setDraft((previousDraft) => ({ ...previousDraft, ...changes }));
  }

  const [saveWaypoint, isSaving] = useAsyncAction(async () => {
    setHasTriedSaving(true);
    if (!position) throw new UserError(t('waypoints.positionRequired'));
    const { lat, lon } = position;
    const fields = { lat, lon, kind, routeId, name: normalizeName(name) || defaultName, note: normalizeNote(note) };
    await (waypointId ? waypoints.updateWaypoint({ ...fields, id: waypointId }) : waypoints.createWaypoint(fields));
    toasts.showToast({ message: t('waypoints.saved') });
    guard.closeScreen();
  });

  return (
    <Screen
      title={t(waypointId ? 'waypoints.editTitle' : 'waypoints.newTitle')}
      footer={
        <Button
          isFlexible
          icon="checkmark"
          label={t('common.actions.save')}
          isLoading={isSaving}
          onPress={saveWaypoint}
        />
      }
    >
      <Card>
        <TextField
          label={t('common.name')}
          placeholder={defaultName}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={(text) => updateDraft({ name: text })}
        />
        <ChipGroup
          label={t('waypoints.kind')}
          options={WAYPOINT_KINDS.map((value) => ({
            value,
            label: t(`waypoints.kinds.${value}`),
            icon: WAYPOINT_ICONS[value],
          }))}
          selectedValue={kind}
          onSelect={(value) => updateDraft({ kind: value })}
        />
        <TextField
          multiline
          label={t('waypoints.note')}
          placeholder={t('waypoints.notePlaceholder')}
          value={note}
          maxLength={MAX_NOTE_LENGTH}
          onChangeText={(text) => updateDraft({ note: text })}
        />
      </Card>
      <WaypointPositionCard
        kind={kind}
        position={position}
        isRequired={hasTriedSaving}
        onChange={(value) => updateDraft({ position: value })}
      />
      <WaypointOptionsCard
        savedWaypoint={waypointId && initialDraft.position ? { id: waypointId, ...initialDraft.position } : null}
        routeId={routeId}
        onRouteChange={(value) => updateDraft({ routeId: value })}
        onDelete={guard.closeScreen}
      />
      <DiscardChangesDialog
        guard={guard}
        title={t('waypoints.discard.title')}
        message={t('waypoints.discard.message')}
      />
    </Screen>
  );
}
