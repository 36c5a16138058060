import { MAX_NAME_LENGTH } from '@tarnway/core/text/name';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Flex';
import { MapPanel } from '../../components/MapPanel';
import { TextField } from '../../components/TextField';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { AreaMap } from './AreaMap';
import { PackEstimate } from './PackEstimate';
import { PackSourceField } from './PackSourceField';
import { useAreaSelection } from './useAreaSelection';
import { usePackPlan } from './usePackPlan';
import { ZoomRangeSlider } from './ZoomRangeSlider';

export function OfflineDownloadScreen() {
  const { t } = useTranslation();
  const { offlinePacks } = useRuntime();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrowScreen();
  const areaSelection = useAreaSelection();
  const planState = usePackPlan(areaSelection.area);
  const { plan, problem, note, zoomRange, setZoomRange } = planState;
  const [defaultName] = useState<string>(() =>
    t('offlinePacks.download.defaultName', { number: offlinePacks.store.getState().packs.length + 1 }),
  );
  const [name, setName] = useState(defaultName);

  const [startDownload, isStarting] = useAsyncAction(async () => {
    await offlinePacks.createPack(name.trim() || defaultName, plan);
    navigation.popTo('Layers');
  });

  const fields = (
    <Row>
      <Column isFlexible>
        <TextField
          selectTextOnFocus
          label={t('offlinePacks.download.areaName')}
          placeholder={defaultName}
          value={name}
          maxLength={MAX_NAME_LENGTH}
          enterKeyHint="done"
          onChangeText={setName}
        />
      </Column>
      <Column isFlexible>
        <PackSourceField {...planState} />
      </Column>
    </Row>
  );
  const footer = (
    <Button
      icon="download-outline"
      label={t('offlinePacks.download.start')}
      isDisabled={problem !== null}
      isLoading={isStarting}
      onPress={startDownload}
    />
  );
  return (
    // `position` keeps the size of the map, and with it the area, while the keyboard is open.
    <KeyboardAvoidingView behavior="position" style={styles.screen} contentContainerStyle={styles.screen}>
      <AreaMap {...areaSelection} sourceId={plan.source.id} note={note} />
      <MapPanel hasBottomInset footer={footer}>
        {!isNarrow && fields}
        <ZoomRangeSlider range={zoomRange} onChange={setZoomRange} />
        <PackEstimate {...planState} />
        {isNarrow && fields}
      </MapPanel>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
