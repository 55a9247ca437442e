import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

export interface DiscardGuard {
  /** True while a navigation waits for the user's answer. */
  isConfirming: boolean;
  confirmDiscard(): void;
  cancelDiscard(): void;
  /** Lets later navigations through. Call it after a save. */
  allowRemoval(): void;
}

/** Holds back any navigation that would remove the screen while it has unsaved changes. */
export function useDiscardGuard(hasChanges: boolean): DiscardGuard {
  const navigation = useNavigation();
  const isRemovalAllowedRef = useRef(false);
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasChanges, ({ data: { action } }) => {
    if (isRemovalAllowedRef.current) {
      navigation.dispatch(action);
    } else {
      setPendingAction(action);
    }
  });

  return {
    isConfirming: pendingAction !== null,
    confirmDiscard() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelDiscard: () => setPendingAction(null),
    allowRemoval() {
      isRemovalAllowedRef.current = true;
    },
  };
}
