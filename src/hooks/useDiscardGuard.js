import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef, useState } from 'react';

/**
 * Holds back any navigation that removes the screen while `isDirty`, including the system's back
 * gesture and button, until the user confirms. `allowLeave` turns the guard off after a save.
 */
export function useDiscardGuard(isDirty) {
  const navigation = useNavigation();
  const isLeaveAllowedRef = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (isLeaveAllowedRef.current) navigation.dispatch(action);
    else setBlockedAction(action);
  });

  return {
    isConfirming: blockedAction !== null,
    allowLeave() {
      isLeaveAllowedRef.current = true;
    },
    cancelDiscard: () => setBlockedAction(null),
    confirmDiscard() {
      setBlockedAction(null);
      navigation.dispatch(blockedAction);
    },
  };
}
