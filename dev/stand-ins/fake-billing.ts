// SKELETON
import type { Billing } from '@tarnway/frontend/services/billing';
import type { StandInContext } from './stand-in-context';

export function createFakeBilling(context: StandInContext) {
  return {} as Billing;
}
