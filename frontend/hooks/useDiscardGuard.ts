import { usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useAppNavigation } from './useAppNavigation';

/** Holds back any navigation that would remove the screen while `hasChanges` is true, until the user decides. */
export function useDiscardGuard(hasChanges: boolean) {
  const navigation = useAppNavigation();
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);
  const isReleasedRef = useRef(false);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isReleasedRef.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    isConfirming: heldAction !== null,
    keepEditing: () => setHeldAction(null),
    discardChanges() {
      isReleasedRef.current = true;
      setHeldAction(null);
      if (heldAction) navigation.dispatch(heldAction);
    },
    /** Goes back without a question, after the changes are saved. */
    closeScreen() {
      isReleasedRef.current = true;
      navigation.goBack();
    },
  };
}
