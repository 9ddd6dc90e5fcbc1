import { useRef, useState } from 'react';
import { useDiscardGuard } from './useDiscardGuard';

/** Runs the save of a form once at a time, reports its failure and guards unsaved changes. */
export function useFormSubmission(isDirty) {
  const [status, setStatus] = useState('idle');
  // Refs, because a second tap can arrive before the next render, or while the screen animates out.
  const isRunningRef = useRef(false);
  const hasLeftRef = useRef(false);
  const discardGuard = useDiscardGuard(isDirty, hasLeftRef);

  return {
    discardGuard,
    isPending: status === 'pending',
    hasFailed: status === 'failed',
    async runSave(saveValues) {
      if (isRunningRef.current || hasLeftRef.current) return;
      isRunningRef.current = true;
      setStatus('pending');
      try {
        await saveValues();
        setStatus('idle');
      } catch {
        setStatus('failed');
      }
      isRunningRef.current = false;
    },
    /** Calls `navigateAway` without asking about unsaved changes. */
    leaveForm(navigateAway) {
      hasLeftRef.current = true;
      navigateAway();
    },
  };
}
