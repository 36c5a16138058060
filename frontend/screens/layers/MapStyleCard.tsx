import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Grid } from '../../components/Grid';
import { Icon } from '../../components/Icon';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { SelectedSourceDetails } from './SelectedSourceDetails';
import { SourceCredits } from './SourceCredits';
import { SourceOption } from './SourceOption';
import { ThumbnailOption } from './ThumbnailOption';
import { useMapSources } from './useMapSources';

export function MapStyleCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { sources, selectedSource } = useMapSources();
  const freeSources = sources.filter((source) => source.kind !== 'featured');
  return (
    <Card>
      <CardHeading
        icon="layers"
        tone="action"
        title={t('layers.styles.title')}
        subtitle={t('layers.styles.subtitle')}
      />
      <Grid gap="xs">
        {freeSources.map((source) => (
          <SourceOption key={source.id} source={source} />
        ))}
        <ThumbnailOption
          name={t('layers.styles.add')}
          caption={t('layers.styles.addCaption')}
          onPress={() => navigation.navigate('CustomMapSource')}
        >
          <Icon name="add" size={28} tone="action" />
        </ThumbnailOption>
      </Grid>
      {selectedSource.kind !== 'featured' && <SelectedSourceDetails source={selectedSource} />}
      <SourceCredits sources={freeSources} />
    </Card>
  );
}
