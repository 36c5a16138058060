import { UNIT_SYSTEMS, type Units } from '../../i18n/formatter';
import { SETTING_RANGES } from '../settings/settings-schema';

type AlertDistanceName = 'offRouteM' | 'poiRadiusM';

/** In meters or feet. */
const ROUND_VALUES = [30, 40, 50, 75, 100, 150, 200, 300, 400, 500, 750, 1000, 1500, 2000, 3000];

/** Returns the selectable values in whole meters: both limits, and round numbers of the user's unit between them. */
export function listAlertStepsM(name: AlertDistanceName, units: Units): number[] {
  const { minimum, maximum } = SETTING_RANGES[name];
  const stepsM = ROUND_VALUES.map((value) => Math.round(value * UNIT_SYSTEMS[units].shortUnitM));
  return [minimum, ...stepsM.filter((stepM) => stepM > minimum && stepM < maximum), maximum];
}

/** Undoes the rounding to whole meters, so that 46 m is shown as 150 ft. */
export function snapToDisplayStepM(valueM: number, units: Units): number {
  const displayStepM = 5 * UNIT_SYSTEMS[units].shortUnitM;
  return units === 'metric' ? valueM : Math.round(valueM / displayStepM) * displayStepM;
}
