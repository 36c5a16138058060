import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Row } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { getLiveValueDefinition, LIVE_VALUE_GROUPS, type LiveValueId } from '../../components/live-values/definitions';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { SectionCard } from '../../components/SectionCard';
import { SwitchRow } from '../../components/SwitchRow';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useSetting } from '../../hooks/useSetting';
import { useDashboardTiles, type DashboardTiles } from './useDashboardTiles';

interface TileRowProps {
  id: LiveValueId;
  tiles: DashboardTiles;
}

function SelectedTileRow({ id, tiles }: TileRowProps) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrowScreen();
  const { icon, tone } = getLiveValueDefinition(id);
  const label = t(`liveValues.labels.${id}`);
  const controls = (
    <Row gap="xs">
      <RoundButton
        size="small"
        variant="outlined"
        icon="arrow-up"
        label={t('dashboard.moveUp', { label })}
        isDisabled={id === tiles.ids[0]}
        onPress={() => tiles.moveTile(id, -1)}
      />
      <RoundButton
        size="small"
        variant="outlined"
        icon="arrow-down"
        label={t('dashboard.moveDown', { label })}
        isDisabled={id === tiles.ids.at(-1)}
        onPress={() => tiles.moveTile(id, 1)}
      />
      <RoundButton
        size="small"
        variant="outlined"
        tone="danger"
        icon="close"
        label={t('dashboard.remove', { label })}
        onPress={() => tiles.removeTile(id)}
      />
    </Row>
  );
  return <ListRow icon={isNarrow ? undefined : icon} tone={tone} title={label} accessory={controls} />;
}

function AvailableTileRow({ id, tiles }: TileRowProps) {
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
      onPress={() => tiles.addTile(id)}
    />
  );
}

export function DashboardEditScreen() {
  const { t } = useTranslation();
  const [isKeepScreenOnEnabled, setIsKeepScreenOnEnabled] = useSetting('isKeepScreenOnEnabled');
  const tiles = useDashboardTiles();
  const availableGroups = LIVE_VALUE_GROUPS.map((group) => ({
    ...group,
    ids: group.ids.filter((id) => !tiles.ids.includes(id)),
  })).filter(({ ids }) => ids.length > 0);

  return (
    <Screen title={t('dashboard.edit')}>
      <SectionCard
        icon="grid"
        tone="success"
        title={t('dashboard.selected.title')}
        subtitle={t('dashboard.selected.subtitle')}
      >
        {tiles.ids.map((id) => (
          <SelectedTileRow key={id} id={id} tiles={tiles} />
        ))}
        {tiles.ids.length === 0 && <ListRow icon="arrow-down" tone="neutral" title={t('dashboard.selected.empty')} />}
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
            <AvailableTileRow key={id} id={id} tiles={tiles} />
          ))}
        </SectionCard>
      ))}
    </Screen>
  );
}
