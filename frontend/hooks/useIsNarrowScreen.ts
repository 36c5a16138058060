import { useSafeAreaFrame } from 'react-native-safe-area-context';

const MIN_REGULAR_WIDTH = 370;

/** True on small phones, where dense layouts use smaller type. */
export function useIsNarrowScreen(): boolean {
  return useSafeAreaFrame().width < MIN_REGULAR_WIDTH;
}
