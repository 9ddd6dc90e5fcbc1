import { useState } from 'react';

/** Calls `onIncrease`, which may only set the caller's state, in a render in which `count` rose. */
export function useOnIncrease(count, onIncrease) {
  const [previousCount, setPreviousCount] = useState(count);
  if (count === previousCount) return;
  setPreviousCount(count);
  if (count > previousCount) onIncrease();
}
