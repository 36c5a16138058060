import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RoundButton } from '../../components/RoundButton';
import { StopSheet } from './StopSheet';

/** The recording continues until the user saves or discards it, so that a stray tap in a pocket loses nothing. */
export function StopButton({ isRound }: { isRound?: boolean }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const Control = isRound ? RoundButton : Button;
  return (
    <>
      <Control
        size="large"
        variant="solid"
        tone="record"
        icon="stop"
        label={t('recording.actions.stop')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <StopSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
