import { useEffect, useRef } from 'react';

/** Gives each request a signal that `abortRequest`, the next request or unmounting aborts. */
export function useAbortSignal() {
  const controllerRef = useRef(null);
  useEffect(() => () => controllerRef.current?.abort(), []);

  function abortRequest() {
    controllerRef.current?.abort();
  }

  function createSignal() {
    abortRequest();
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, abortRequest };
}
