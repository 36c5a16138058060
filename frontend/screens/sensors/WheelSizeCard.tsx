import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { RadioRow } from '../../components/RadioRow';
import { Sheet } from '../../components/Sheet';
import { TextField } from '../../components/TextField';
import { SETTING_RANGES, settingsSchema } from '../../features/settings/settings-schema';
import { useSetting } from '../../hooks/useSetting';

const TIRE_SIZES = [
  { name: '700 × 25', circumferenceMm: 2105 },
  { name: '700 × 28', circumferenceMm: 2136 },
  { name: '700 × 40', circumferenceMm: 2200 },
  { name: '26 × 2.1', circumferenceMm: 2068 },
  { name: '27.5 × 2.25', circumferenceMm: 2182 },
  { name: '29 × 2.3', circumferenceMm: 2326 },
];

function WheelSizeSheet({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const [circumferenceMm, setCircumferenceMm] = useSetting('wheelCircumferenceMm');
  const [text, setText] = useState(String(circumferenceMm));
  const enteredMm = Number(text);
  const isValid = v.is(settingsSchema.entries.wheelCircumferenceMm, enteredMm);

  function saveCircumference() {
    if (!isValid) return;
    setCircumferenceMm(enteredMm);
    onClose();
  }

  return (
    <Sheet
      isOpen
      title={t('sensors.wheel.title')}
      description={t('sensors.wheel.description')}
      onClose={onClose}
      footer={<Button isFlexible label={t('common.actions.save')} isDisabled={!isValid} onPress={saveCircumference} />}
    >
      <TextField
        label={t('sensors.wheel.circumference')}
        inputMode="numeric"
        value={text}
        error={isValid ? null : t('sensors.wheel.outOfRange', SETTING_RANGES.wheelCircumferenceMm)}
        onChangeText={setText}
      />
      <InsetList>
        {TIRE_SIZES.map((tire) => (
          <RadioRow
            key={tire.name}
            title={tire.name}
            isSelected={tire.circumferenceMm === enteredMm}
            onPress={() => setText(String(tire.circumferenceMm))}
          />
        ))}
      </InsetList>
    </Sheet>
  );
}

export function WheelSizeCard() {
  const { t } = useTranslation();
  const [circumferenceMm] = useSetting('wheelCircumferenceMm');
  const [isEditing, setIsEditing] = useState(false);
  const tire = TIRE_SIZES.find((size) => size.circumferenceMm === circumferenceMm);
  const circumference = t('sensors.wheel.millimeters', { value: circumferenceMm });
  return (
    <>
      <Card onPress={() => setIsEditing(true)}>
        <CardHeading
          icon="bicycle"
          tone="success"
          title={t('sensors.wheel.title')}
          subtitle={tire ? `${tire.name} · ${circumference}` : circumference}
          accessory={<Icon name="chevron-forward" size={18} tone="neutral" />}
        />
      </Card>
      {isEditing && <WheelSizeSheet onClose={() => setIsEditing(false)} />}
    </>
  );
}
