// SKELETON
import type { Notifier } from '../services/notifier';

export function createExpoNotifier(): Notifier {
  return {} as Notifier;
}
