import { useMutation } from '@tanstack/react-query';
import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { CUSTOM_MAX_ZOOM_LIMITS } from '@tarnway/core/tiles/custom-source';
import { listZooms } from '@tarnway/core/tiles/tile-range';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { DiscardChangesDialog } from '../../components/DiscardChangesDialog';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Stepper } from '../../components/Stepper';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { getUserMessage } from '../../features/errors/user-error';
import type { SourcePreview } from '../../features/map-sources/source-previews';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { createMeasurement } from '../../i18n/formatter';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { SourcePreviewCard } from './SourcePreviewCard';

const MAX_ZOOM_STEPS = listZooms(CUSTOM_MAX_ZOOM_LIMITS);
const DEFAULT_MAX_ZOOM = 16;

export function CustomMapSourceScreen() {
  const { t } = useTranslation();
  const { mapSources, mapViewport, toasts } = useRuntime();
  const [address, setAddress] = useState('');
  const [maxZoom, setMaxZoom] = useState(DEFAULT_MAX_ZOOM);
  const [name, setName] = useState('');
  const [attribution, setAttribution] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const guard = useDiscardGuard([name, address, attribution].some(Boolean));
  const isNameBlank = name.trim() === '';
  const { data: preview, ...check } = useMutation({
    mutationFn: () => mapSources.fetchPreview(address, mapViewport.store.getState().camera.center, maxZoom),
    networkMode: 'always',
  });
  const checkAddress = () => check.mutate();

  const [addSource, isAdding] = useAsyncAction(async ({ fields }: SourcePreview) => {
    setIsSubmitted(true);
    if (isNameBlank) return;
    await mapSources.selectSource(await mapSources.addCustomSource({ ...fields, name, attribution, maxZoom }));
    toasts.showToast({ message: t('layers.custom.added', { name: name.trim() }) });
    guard.closeScreen();
  });

  function changeAddress(text: string) {
    setAddress(text);
    check.reset();
  }

  const footer = preview ? (
    <Button
      isFlexible
      icon="add"
      label={t('layers.custom.save')}
      isLoading={isAdding}
      onPress={() => addSource(preview)}
    />
  ) : (
    <Button
      isFlexible
      icon="eye-outline"
      label={t('layers.custom.check')}
      isLoading={check.isPending}
      onPress={checkAddress}
    />
  );
  return (
    <Screen hasOfflineBar title={t('layers.custom.title')} footer={footer}>
      <Card>
        <CardHeading
          icon="link"
          tone="action"
          title={t('layers.custom.addressTitle')}
          subtitle={t('layers.custom.addressSubtitle')}
        />
        <TextField
          label={t('common.name')}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          error={isSubmitted && isNameBlank ? t('common.nameRequired') : null}
          onChangeText={setName}
        />
        <TextField
          label={t('layers.custom.address')}
          placeholder={t('layers.custom.addressPlaceholder')}
          hint={t('layers.custom.addressHint')}
          error={check.error && getUserMessage(check.error)}
          value={address}
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="go"
          onChangeText={changeAddress}
          onSubmitEditing={checkAddress}
        />
        <TextField
          label={t('layers.custom.attribution')}
          hint={t('layers.custom.attributionHint')}
          value={attribution}
          maxLength={MAX_NAME_LENGTH}
          onChangeText={setAttribution}
        />
        <InsetList>
          <ListRow
            title={t('layers.custom.maxZoom')}
            accessory={
              <Stepper
                label={t('layers.custom.maxZoom')}
                steps={MAX_ZOOM_STEPS}
                value={maxZoom}
                formatValue={(zoom) => createMeasurement(String(zoom))}
                onChange={setMaxZoom}
              />
            }
          />
        </InsetList>
      </Card>
      <SourcePreviewCard preview={preview} />
      <DiscardChangesDialog
        guard={guard}
        title={t('layers.custom.discard.title')}
        message={t('layers.custom.discard.message')}
      />
    </Screen>
  );
}
