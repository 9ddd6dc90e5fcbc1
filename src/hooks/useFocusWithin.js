import debounce from 'lodash/debounce';
import { useEffect, useState } from 'react';

// On a phone, the blur of one input renders before the focus of the next one arrives.
const BLUR_DELAY_MS = 100;

/** Tracks whether any of the inputs that get `focusProps` has the focus. */
export function useFocusWithin() {
  const [hasFocus, setHasFocus] = useState(false);
  const [scheduleBlur] = useState(() => debounce(() => setHasFocus(false), BLUR_DELAY_MS));
  useEffect(() => scheduleBlur.cancel, [scheduleBlur]);

  function handleFocus() {
    scheduleBlur.cancel();
    setHasFocus(true);
  }

  return { hasFocus, focusProps: { onFocus: handleFocus, onBlur: scheduleBlur } };
}
