import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import {
  filterLiveValueIds,
  getLiveValueDefinition,
  LIVE_VALUE_GROUPS,
  type LiveValueId,
} from '../../components/live-values/definitions';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SectionCard } from '../../components/SectionCard';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting } from '../../hooks/useSetting';

interface TileRowProps {
  id: LiveValueId;
  selectedIds: LiveValueId[];
  onChange(selectedIds: LiveValueId[]): void;
}

function SelectedTileRow({ id, selectedIds, onChange }: TileRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { icon, tone } = getLiveValueDefinition(id);
  const label = t(`liveValues.labels.${id}`);
  const index = selectedIds.indexOf(id);
  const otherIds = selectedIds.filter((selectedId) => selectedId !== id);

  function moveTile(targetIndex: number) {
    onChange([...otherIds.slice(0, targetIndex), id, ...otherIds.slice(targetIndex)]);
  }

  const controls = (
    <Row gap="xs">
      <RoundButton
        size="small"
        variant="outlined"
        icon="arrow-up"
        label={t('dashboard.moveUp', { label })}
        isDisabled={index === 0}
        onPress={() => moveTile(index - 1)}
      />
      <RoundButton
        size="small"
        variant="outlined"
        icon="arrow-down"
        label={t('dashboard.moveDown', { label })}
        isDisabled={index === otherIds.length}
        onPress={() => moveTile(index + 1)}
      />
      <RoundButton
        size="small"
        variant="outlined"
        tone="danger"
        icon="close"
        label={t('dashboard.remove', { label })}
        onPress={() => onChange(otherIds)}
      />
    </Row>
  );
  return <ListRow icon={isNarrow ? undefined : icon} tone={tone} title={label} accessory={controls} />;
}

function AvailableTileRow({ id, selectedIds, onChange }: TileRowProps) {
  const { t } = useTranslation();
  const { icon, tone } = getLiveValueDefinition(id);
  const label = t(`liveValues.labels.${id}`);
  return (
    <ListRow
      aria-label={t('dashboard.add', { label })}
      icon={icon}
      tone={tone}
      title={label}
      accessory={<Icon name="add-circle" size={26} tone="action" />}
      onPress={() => onChange([...selectedIds, id])}
    />
  );
}

export function DashboardEditScreen() {
  const { t } = useTranslation();
  const [isKeepScreenOnEnabled, setIsKeepScreenOnEnabled] = useSetting('isKeepScreenOnEnabled');
  const [storedIds, setStoredIds] = useSetting('dashboardTiles');
  const selectedIds = filterLiveValueIds(storedIds);
  const availableGroups = LIVE_VALUE_GROUPS.map((group) => ({
    ...group,
    ids: group.ids.filter((id) => !selectedIds.includes(id)),
  })).filter(({ ids }) => ids.length > 0);

  return (
    <Screen title={t('dashboard.edit')}>
      <SectionCard
        icon="grid"
        tone="success"
        title={t('dashboard.selected.title')}
        subtitle={t('dashboard.selected.subtitle')}
      >
        {selectedIds.map((id) => (
          <SelectedTileRow key={id} id={id} selectedIds={selectedIds} onChange={setStoredIds} />
        ))}
        {selectedIds.length === 0 && <ListRow icon="arrow-down" tone="neutral" title={t('dashboard.selected.empty')} />}
      </SectionCard>
      <Card>
        <InsetList>
          <SwitchRow
            icon="sunny"
            tone="premium"
            title={t('dashboard.keepScreenOn.title')}
            subtitle={t('dashboard.keepScreenOn.subtitle')}
            isOn={isKeepScreenOnEnabled}
            onChange={setIsKeepScreenOnEnabled}
          />
        </InsetList>
      </Card>
      {availableGroups.map(({ name, icon, tone, ids }) => (
        <SectionCard
          key={name}
          icon={icon}
          tone={tone}
          title={t(`dashboard.groups.${name}.title`)}
          subtitle={t(`dashboard.groups.${name}.subtitle`)}
        >
          {ids.map((id) => (
            <AvailableTileRow key={id} id={id} selectedIds={selectedIds} onChange={setStoredIds} />
          ))}
        </SectionCard>
      ))}
    </Screen>
  );
}
