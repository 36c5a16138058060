import type { LatLon } from '@tarnway/core/geo/types';
import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { UserError } from '../../features/errors/user-error';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { AppText } from '../AppText';
import { InsetList } from '../InsetList';
import { ListRow } from '../ListRow';
import { RoundButton } from '../RoundButton';
import { Sheet } from '../Sheet';
import { WaypointChoices } from '../WaypointChoices';
import { CurrentPositionRow } from './CurrentPositionRow';
import { MapPointSheet } from './MapPointSheet';

interface PositionPickerProps {
  label: string;
  position: LatLon | null;
  onSelect(position: LatLon): void;
  onPaste(text: string): void;
}

/** A button that offers every source of a position other than the keyboard. */
export function PositionPicker({ label, position, onSelect, onPaste }: PositionPickerProps) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState<'sources' | 'map' | null>(null);
  const closeSheet = () => setOpenSheet(null);

  const [pasteText] = useAsyncAction(async () => {
    const text = (await getStringAsync()).trim();
    if (!text) throw new UserError(t('coordinates.picker.emptyClipboard'));
    closeSheet();
    onPaste(text);
  });

  function showSources() {
    Keyboard.dismiss();
    setOpenSheet('sources');
  }

  function selectPosition(selectedPosition: LatLon) {
    closeSheet();
    onSelect(selectedPosition);
  }

  return (
    <>
      <RoundButton
        size="small"
        tone="action"
        icon="locate"
        label={t('coordinates.picker.open', { label })}
        onPress={showSources}
      />
      <Sheet isOpen={openSheet === 'sources'} title={t('coordinates.picker.title')} onClose={closeSheet}>
        <InsetList>
          <CurrentPositionRow onSelect={selectPosition} />
          <ListRow
            icon="map"
            tone="success"
            title={t('coordinates.picker.map')}
            subtitle={t('coordinates.picker.mapHint')}
            onPress={() => setOpenSheet('map')}
          />
          <ListRow
            icon="clipboard"
            tone="premium"
            title={t('coordinates.picker.paste')}
            subtitle={t('coordinates.picker.pasteHint')}
            onPress={pasteText}
          />
        </InsetList>
        <AppText role="heading" variant="label">
          {t('coordinates.waypointList.title')}
        </AppText>
        <WaypointChoices onSelect={selectPosition} />
      </Sheet>
      {openSheet === 'map' && (
        <MapPointSheet initialPosition={position} onSelect={selectPosition} onClose={closeSheet} />
      )}
    </>
  );
}
