import { expect, it } from 'vitest';
import { listAlertStepsM, snapToDisplayStepM } from './alert-steps';

it.each([
  ['offRouteM', 'metric', 500],
  ['offRouteM', 'imperial', 500],
  ['poiRadiusM', 'metric', 1000],
  ['poiRadiusM', 'imperial', 1000],
])('offers %s in %s units from 20 m to %i m', (name, units, maximumM) => {
  const stepsM = listAlertStepsM(name, units);
  expect([Math.min(...stepsM), Math.max(...stepsM)]).toEqual([20, maximumM]);
});

it('shows imperial steps as round numbers of feet', () => {
  const feet = listAlertStepsM('offRouteM', 'imperial').map((stepM) =>
    Math.round(snapToDisplayStepM(stepM, 'imperial') / 0.3048),
  );
  expect(feet).toEqual([65, 75, 100, 150, 200, 300, 400, 500, 750, 1000, 1500, 1640]);
});
