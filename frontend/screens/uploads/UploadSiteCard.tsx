import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Dialog } from '../../components/Dialog';
import { Pill } from '../../components/Pill';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { UploadSite } from '../../services/activity-uploader';
import { useUploadSite } from './useUploadSite';

function UnlinkButton({ site, siteName }: { site: UploadSite; siteName: string }) {
  const { t } = useTranslation();
  const { uploads, toasts } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const [unlinkSite, isUnlinking] = useAsyncAction(async () => {
    const { isRevoked } = await uploads.unlinkSite(site);
    if (isRevoked) toasts.showToast({ message: t('uploads.unlink.revoked', { siteName }) });
    else toasts.showToast({ kind: 'info', message: t('uploads.unlink.notRevoked', { siteName }) });
  });
  return (
    <>
      <Button
        variant="tinted"
        tone="danger"
        icon="unlink"
        label={t('uploads.unlink.action', { siteName })}
        onPress={() => setIsConfirming(true)}
      />
      <Dialog
        isOpen={isConfirming}
        icon="unlink"
        tone="danger"
        title={t('uploads.unlink.title', { siteName })}
        message={t('uploads.unlink.message', { siteName })}
        confirmButton={{ label: t('uploads.unlink.confirm'), isLoading: isUnlinking, onPress: unlinkSite }}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function UploadSiteCard({ site }: { site: UploadSite }) {
  const { t } = useTranslation();
  const { siteName, icon, tone, account, hasDirectUpload, isLinking, startLinking, openSite } = useUploadSite(site);
  const heading = { icon, tone, title: siteName };

  if (!hasDirectUpload) {
    return (
      <Card>
        <CardHeading {...heading} subtitle={t('uploads.manual.subtitle')} />
        <AppText variant="small" tone="neutral">
          {t('uploads.manual.explanation', { siteName })}
        </AppText>
        <Button
          variant="tinted"
          icon="open-outline"
          label={t('uploads.manual.openSite', { siteName })}
          onPress={openSite}
        />
      </Card>
    );
  }
  if (!account) {
    return (
      <Card>
        <CardHeading {...heading} subtitle={t('uploads.notLinked')} />
        <Button icon="link" label={t('uploads.link', { siteName })} isLoading={isLinking} onPress={startLinking} />
      </Card>
    );
  }
  return (
    <Card>
      <CardHeading
        {...heading}
        subtitle={account.name || t('uploads.ready')}
        accessory={<Pill icon="checkmark-circle" tone="success" label={t('uploads.linked')} />}
      />
      <UnlinkButton site={site} siteName={siteName} />
    </Card>
  );
}
