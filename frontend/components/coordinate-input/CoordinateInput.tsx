import type { LatLon } from '@tarnway/core/geo/types';

export interface CoordinateInputProps {
  /** The accessible name of the group, such as "Position". */
  label: string;
  /** The fields follow this value when it changes from outside. */
  position: LatLon | null;
  /** Receives null while a field is empty or invalid. The input shows the cause at the field. */
  onChange(position: LatLon | null): void;
  /** Also marks empty fields as errors. Set it after the user tries to save. */
  isRequired?: boolean;
}

/** Latitude and longitude fields, and a button that takes the current position, a waypoint or a point on the map. */
// SKELETON
export function CoordinateInput(props: CoordinateInputProps) {
  return null;
}
