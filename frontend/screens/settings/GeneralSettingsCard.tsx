import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { SectionCard } from '../../components/SectionCard';
import { SelectRow } from '../../components/SelectRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useSetting } from '../../hooks/useSetting';

const THEME_OPTIONS = [
  { value: 'system', icon: 'phone-portrait' },
  { value: 'light', icon: 'sunny' },
  { value: 'dark', icon: 'moon' },
] as const;

export function GeneralSettingsCard() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { appVersion } = useRuntime().services.configuration;
  const [theme, setTheme] = useSetting('theme');
  return (
    <SectionCard
      icon="options"
      tone="action"
      title={t('settings.general.title')}
      subtitle={t('settings.general.subtitle')}
    >
      <SelectRow
        icon="contrast"
        tone="route"
        title={t('settings.theme.title')}
        options={THEME_OPTIONS.map((option) => ({ ...option, label: t(`settings.theme.${option.value}`) }))}
        selectedValue={theme}
        onSelect={setTheme}
      />
      <ListRow
        icon="information-circle"
        title={t('settings.about')}
        value={appVersion}
        onPress={() => navigation.navigate('About')}
      />
    </SectionCard>
  );
}
