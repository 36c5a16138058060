import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

export type DiscardGuard = ReturnType<typeof useDiscardGuard>;

/** Blocks any navigation that would remove the screen while `hasChanges` is true, until the user decides. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);
  const isRemovalAllowedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isRemovalAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    keepEditing: () => setBlockedAction(null),
    discardChanges() {
      isRemovalAllowedRef.current = true;
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Goes back without confirmation, after the changes are saved. */
    closeScreen() {
      isRemovalAllowedRef.current = true;
      navigation.goBack();
    },
  };
}
