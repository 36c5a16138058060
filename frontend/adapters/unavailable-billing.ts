// SKELETON
import type { Billing } from '../services/billing';

export function createUnavailableBilling(): Billing {
  return {} as Billing;
}
