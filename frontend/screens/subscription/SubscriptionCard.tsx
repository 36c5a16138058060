// SKELETON
export function SubscriptionCard() {
  return null;
}
