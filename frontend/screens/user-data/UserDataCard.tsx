// SKELETON
export function UserDataCard() {
  return null;
}
