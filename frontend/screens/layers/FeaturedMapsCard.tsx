import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Grid } from '../../components/Grid';
import { Pill } from '../../components/Pill';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useTheme } from '../../contexts/ThemeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { InlineNote } from './InlineNote';
import { SelectedSourceDetails } from './SelectedSourceDetails';
import { SourceCredits } from './SourceCredits';
import { SourceOption } from './SourceOption';
import { TerrainPicture } from './TerrainPicture';
import { ThumbnailOption } from './ThumbnailOption';
import { useMapSources } from './useMapSources';

export function FeaturedMapsCard() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { subscription } = useRuntime();
  const navigation = useAppNavigation();
  const { sources, selectedSource, lockedSelection, subscriptionActive } = useMapSources();
  const featuredSources = sources.filter((source) => source.kind === 'featured');
  const openTerrain = () => navigation.navigate('Terrain');
  return (
    <Card style={{ borderColor: tones.premium.badge }}>
      <CardHeading
        icon="diamond"
        tone="premium"
        title={t('layers.featured.title')}
        subtitle={t(subscriptionActive ? 'layers.featured.unlocked' : 'layers.featured.locked')}
        accessory={<Pill variant="gold" label={t('layers.featured.premium')} />}
      />
      <Grid gap="xs">
        {featuredSources.map((source) => (
          <SourceOption key={source.id} source={source} />
        ))}
        <ThumbnailOption
          name={t('layers.featured.terrain')}
          caption={t('layers.styles.worldwide')}
          isLocked={!subscriptionActive}
          onPress={subscriptionActive ? openTerrain : () => subscription.openPaywall(openTerrain)}
        >
          <TerrainPicture />
        </ThumbnailOption>
      </Grid>
      {selectedSource.kind === 'featured' && <SelectedSourceDetails source={selectedSource} />}
      {lockedSelection && (
        <InlineNote
          tone="premium"
          text={t('layers.featured.lapsed', { source: lockedSelection.name, fallback: selectedSource.name })}
        />
      )}
      <SourceCredits sources={featuredSources} />
    </Card>
  );
}
