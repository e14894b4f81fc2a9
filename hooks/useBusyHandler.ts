import { useRef, useState } from 'react';

/** Wraps an event handler so that calls are ignored while its returned promise is pending. */
export function useBusyHandler(handler: () => unknown) {
  const [isBusy, setIsBusy] = useState(false);
  // State updates are batched, so two calls in one frame would both read isBusy as false.
  const isPendingRef = useRef(false);

  function runHandler() {
    if (isPendingRef.current) return;
    const result = handler();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    setIsBusy(true);
    void result.finally(() => {
      isPendingRef.current = false;
      setIsBusy(false);
    });
  }

  return { isBusy, runHandler };
}
