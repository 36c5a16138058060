import type { Axis } from '@tarnway/core/geo/parse-degrees';
import type { LatLon } from '@tarnway/core/geo/types';
import { useTranslation } from 'react-i18next';
import { AXES } from '../../features/coordinates/coordinate-fields';
import { FieldError } from '../FieldError';
import { Column, Row } from '../Flex';
import { Notice } from '../Notice';
import { TextField } from '../TextField';
import { PositionPicker } from './PositionPicker';
import { useCoordinateFields } from './useCoordinateFields';

interface CoordinateInputProps {
  /** The accessible name of the group, such as "Position". */
  label: string;
  /** Follows the field labels, on a screen with several points. */
  letter?: string;
  /** The fields follow this value when it changes from outside. */
  position: LatLon | null;
  /** Receives null while a field is empty or invalid. The input shows the cause at the field. */
  onChange(position: LatLon | null): void;
  /** Also marks empty fields as errors. Set it after the user tries to save. */
  isRequired?: boolean;
}

/** Latitude and longitude fields, and a button that takes the current position, a waypoint or a point on the map. */
export function CoordinateInput({ label, letter, position, onChange, isRequired }: CoordinateInputProps) {
  const { t } = useTranslation();
  const { fields, changeText, finishTyping, selectPosition } = useCoordinateFields(position, onChange);

  function getErrorMessage(axis: Axis): string | null {
    const errorCode = fields.errorCodes[axis];
    if (!errorCode)
      return isRequired && !fields.position && !fields.texts[axis].trim() ? t(`coordinates.required.${axis}`) : null;
    const isIncomplete = axis === fields.typingAxis && errorCode !== `${axis}OutOfRange`;
    return isIncomplete && !isRequired ? null : t(`coordinates.errors.${errorCode}`);
  }

  const { southernPosition } = fields;
  const errorMessages = new Set(AXES.flatMap((axis) => getErrorMessage(axis) ?? []));
  return (
    <Column role="group" aria-label={label} gap="xs">
      <Row>
        {AXES.map((axis) => (
          <Column key={axis} isFlexible>
            <TextField
              label={letter ? t(`coordinates.pointFields.${axis}`, { letter }) : t(`coordinates.fields.${axis}`)}
              value={fields.texts[axis]}
              isInvalid={getErrorMessage(axis) !== null}
              // The iOS number pads have no minus sign and no letters. Android shows its full keyboard for this type.
              keyboardType="numbers-and-punctuation"
              autoCapitalize="characters"
              autoComplete="off"
              autoCorrect={false}
              enterKeyHint="done"
              onChangeText={(text) => changeText(axis, text)}
              onBlur={finishTyping}
            />
          </Column>
        ))}
        <PositionPicker
          label={label}
          position={position}
          onSelect={selectPosition}
          onPaste={(text) => changeText('lat', text)}
        />
      </Row>
      {[...errorMessages].map((message) => (
        <FieldError key={message} message={message} />
      ))}
      {southernPosition && (
        <Notice
          icon="earth"
          tone="premium"
          title={t('coordinates.bandS.title')}
          message={t('coordinates.bandS.message')}
          actions={[{ label: t('coordinates.bandS.useSouth'), onPress: () => selectPosition(southernPosition) }]}
        />
      )}
    </Column>
  );
}
