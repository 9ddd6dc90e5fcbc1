import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';

/**
 * Holds back any navigation that removes the screen while `isDirty`, including the system's back
 * gesture and button, until the user confirms. It is off once `hasLeftRef.current` is true.
 */
export function useDiscardGuard(isDirty, hasLeftRef) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (hasLeftRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
