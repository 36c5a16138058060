import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { BrandMark } from '../../components/BrandMark';
import { Column } from '../../components/Flex';
import { ListRow } from '../../components/ListRow';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SectionCard } from '../../components/SectionCard';
import { useRuntime } from '../../contexts/RuntimeContext';

const PRIVACY_ROWS = [
  { name: 'tiles', icon: 'map', tone: 'action' },
  { name: 'mapEngine', icon: 'globe', tone: 'action' },
  { name: 'liveShare', icon: 'radio', tone: 'success' },
  { name: 'search', icon: 'search', tone: 'route' },
  { name: 'uploads', icon: 'cloud-upload', tone: 'record' },
] as const;

const CREDIT_NAMES = ['routes', 'places', 'models', 'design'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const { configuration, tileCatalog } = useRuntime().services;
  const attributions = new Set([...tileCatalog.sources, tileCatalog.elevation].map((source) => source.attribution));
  return (
    <Screen title={t('about.title')}>
      <Column gap="sm" align="center">
        <BrandMark size={72} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText variant="small" tone="neutral" align="center">
          {t('about.tagline')}
        </AppText>
        <Pill tone="action" label={t('about.version', { version: configuration.appVersion })} />
      </Column>
      <SectionCard
        icon="shield-checkmark"
        tone="success"
        title={t('about.privacy.title')}
        subtitle={t('about.privacy.subtitle')}
      >
        {PRIVACY_ROWS.map(({ name, ...appearance }) => (
          <ListRow
            key={name}
            {...appearance}
            title={t(`about.privacy.${name}.title`)}
            subtitle={t(`about.privacy.${name}.subtitle`)}
          />
        ))}
      </SectionCard>
      <SectionCard icon="ribbon" tone="premium" title={t('about.credits.title')} subtitle={t('about.credits.subtitle')}>
        <ListRow title={t('about.credits.maps')} subtitle={[...attributions].join('\n')} />
        {CREDIT_NAMES.map((name) => (
          <ListRow key={name} title={t(`about.credits.${name}.title`)} subtitle={t(`about.credits.${name}.subtitle`)} />
        ))}
      </SectionCard>
    </Screen>
  );
}
