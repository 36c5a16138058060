import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Column } from '../../components/Flex';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getUserMessage } from '../../features/errors/user-error';
import { stravaCredentialsSchema } from '../../features/uploads/strava-credentials';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import type { ApiCredentials } from '../../services/activity-uploader';
import { StravaSetupCard } from './StravaSetupCard';

export function StravaLinkScreen() {
  const { t } = useTranslation();
  const { uploads, toasts } = useRuntime();
  const navigation = useAppNavigation();
  const [fields, setFields] = useState<ApiCredentials>({ clientId: '', clientSecret: '' });
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const siteName = t('uploads.siteNames.strava');
  const validation = v.safeParse(stravaCredentialsSchema, fields);

  const [linkStrava, isLinking] = useAsyncAction(async () => {
    setIsSubmitted(true);
    setFailureMessage(null);
    try {
      if (!validation.success || !(await uploads.linkSite('strava', validation.output))) return;
      toasts.showToast({ message: t('uploads.linkedToast', { siteName }) });
      if (navigation.isFocused()) navigation.goBack();
    } catch (error) {
      setFailureMessage(getUserMessage(error));
    }
  });

  function getFieldProps(name: keyof ApiCredentials) {
    const isInvalid = isSubmitted && validation.issues?.some((issue) => v.getDotPath(issue) === name);
    return {
      label: t(`uploads.strava.${name}`),
      value: fields[name],
      error: isInvalid ? t(`uploads.strava.${name}Error`) : null,
      onChangeText: (text: string) => setFields((previous) => ({ ...previous, [name]: text })),
      onFocus: () => setFailureMessage(null),
    };
  }

  const footer = (
    <Column isFlexible gap="md">
      {failureMessage && (
        <Notice icon="alert" tone="danger" title={t('uploads.strava.failed')} message={failureMessage} />
      )}
      <Button icon="link" label={t('uploads.strava.submit')} isLoading={isLinking} onPress={linkStrava} />
    </Column>
  );
  return (
    <Screen title={t('uploads.link', { siteName })} hasOfflineBar footer={footer}>
      <StravaSetupCard />
      <Card>
        <CardHeading
          icon="key"
          tone="success"
          title={t('uploads.strava.keyTitle')}
          subtitle={t('uploads.strava.keySubtitle')}
        />
        <TextField {...getFieldProps('clientId')} inputMode="numeric" autoComplete="off" />
        <TextField
          {...getFieldProps('clientSecret')}
          secureTextEntry
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="go"
          onSubmitEditing={() => linkStrava()}
        />
      </Card>
    </Screen>
  );
}
