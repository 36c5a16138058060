import { getBoxCenter } from '@tarnway/core/tiles/bounds';
import { findMaxZoomAt } from '@tarnway/core/tiles/map-source';
import { PACK_ZOOM_LIMITS } from '@tarnway/core/tiles/pack';
import type { MapSource } from '@tarnway/core/tiles/types';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Column } from '../../components/Flex';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../contexts/ThemeContext';
import { radius, spacing } from '../../styles/tokens';
import type { PackPlanState } from './usePackPlan';

/** Shows the source of a new pack, and opens a sheet with the sources that permit packs. */
export function PackSourceField({ plan, packSources, setSourceId }: PackPlanState) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const title = t('offlinePacks.download.source');

  function describeDetail(source: MapSource): string {
    const maxZoom = findMaxZoomAt(source, getBoxCenter(plan.bbox));
    if (maxZoom === null) return t('offlinePacks.download.sourceOutside');
    return t('offlinePacks.download.sourceDetail', { zoom: Math.min(maxZoom, PACK_ZOOM_LIMITS.maxZoom) });
  }

  function selectSource(source: MapSource) {
    setSourceId(source.id);
    setIsOpen(false);
  }

  return (
    <>
      <Touchable aria-label={`${title}: ${plan.source.name}`} onPress={() => setIsOpen(true)} style={styles.field}>
        <Column isFlexible gap="xs">
          <AppText variant="caption" tone="neutral">
            {title}
          </AppText>
          <AppText variant="label" numberOfLines={1}>
            {plan.source.name}
          </AppText>
        </Column>
        <Icon name="chevron-down" size={18} tone="neutral" />
      </Touchable>
      <Sheet
        isOpen={isOpen}
        title={title}
        description={t('offlinePacks.download.sourceHelp')}
        onClose={() => setIsOpen(false)}
      >
        <InsetList>
          {packSources.map((source) => (
            <RadioRow
              key={source.id}
              icon={source.kind === 'featured' ? 'diamond' : 'map'}
              tone={source.kind === 'featured' ? 'premium' : 'action'}
              title={source.name}
              subtitle={describeDetail(source)}
              isSelected={source.id === plan.source.id}
              onPress={() => selectSource(source)}
            />
          ))}
        </InsetList>
      </Sheet>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderRadius: radius.tile,
    backgroundColor: colors.inset,
  },
}));
