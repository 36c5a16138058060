import type { Axis } from '@tarnway/core/geo/parse-degrees';
import type { LatLon } from '@tarnway/core/geo/types';
import { useRef, useState } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import {
  createCoordinateFields,
  isKeystroke,
  parseCoordinateFields,
  type CoordinateFields,
} from '../../features/coordinates/coordinate-fields';

function isSamePosition(first: LatLon | null, second: LatLon | null): boolean {
  return first?.lat === second?.lat && first?.lon === second?.lon;
}

/** Holds the text of both fields, and synchronizes it with the parent's `position`. */
export function useCoordinateFields(position: LatLon | null, onChange: (position: LatLon | null) => void) {
  const { toasts } = useRuntime();
  const [fields, setFields] = useState(() => createCoordinateFields(position));
  const [previousPosition, setPreviousPosition] = useState(position);
  const editCountRef = useRef(0);

  if (!isSamePosition(position, previousPosition)) {
    setPreviousPosition(position);
    if (!isSamePosition(position, fields.position)) setFields(createCoordinateFields(position));
  }

  function publishFields(nextFields: CoordinateFields) {
    setFields(nextFields);
    onChange(nextFields.position);
  }

  function applyTexts(texts: CoordinateFields['texts'], typingAxis: Axis | null) {
    const editNumber = ++editCountRef.current;
    setFields({ ...fields, texts, typingAxis });
    parseCoordinateFields(texts, typingAxis).then((nextFields) => {
      if (editNumber === editCountRef.current) publishFields(nextFields);
    }, toasts.showError);
  }

  return {
    fields,
    changeText(axis: Axis, text: string) {
      applyTexts({ ...fields.texts, [axis]: text }, isKeystroke(fields.texts[axis], text) ? axis : null);
    },
    finishTyping() {
      if (fields.typingAxis) applyTexts(fields.texts, null);
    },
    selectPosition({ lat, lon }: LatLon) {
      editCountRef.current++;
      publishFields(createCoordinateFields({ lat, lon }));
    },
  };
}
