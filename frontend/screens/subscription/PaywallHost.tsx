// SKELETON
export function PaywallHost() {
  return null;
}
