import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreValue } from '../../hooks/useStoreValue';
import { UPLOAD_SITES } from '../../services/activity-uploader';

export function UploadSitesRow() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const accounts = useStoreValue(useRuntime().uploads.store, (state) => state.accounts);
  const linkedNames = UPLOAD_SITES.filter((site) => accounts[site]).map((site) => t(`uploads.siteNames.${site}`));
  return (
    <ListRow
      icon="cloud-upload"
      title={t('uploads.title')}
      value={linkedNames.join(', ') || t('uploads.noneLinked')}
      onPress={() => navigation.navigate('UploadSites')}
    />
  );
}
