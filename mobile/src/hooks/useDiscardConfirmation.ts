import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

interface DiscardConfirmation {
  isVisible: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Holds back navigation away from unsaved edits until the player has answered. */
export function useDiscardConfirmation(hasEdits: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasEdits, ({ data: { action } }) => {
    // The stack is reset only when a run has started, and that run holds the edits.
    if (action.type === 'RESET') {
      navigation.dispatch(action);
    } else {
      setBlockedAction(action);
    }
  });

  return {
    isVisible: blockedAction !== null,
    onConfirm() {
      setBlockedAction(null);
      if (blockedAction) {
        navigation.dispatch(blockedAction);
      }
    },
    onCancel: () => setBlockedAction(null),
  };
}
