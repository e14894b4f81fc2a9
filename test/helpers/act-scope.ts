import { act } from '@testing-library/react-native';

let isActPending = false;

/** Waits for delayMs inside act, so that the promises and renders of that time finish. */
export async function waitInAct(delayMs) {
  isActPending = true;
  try {
    await act(() => new Promise((resolve) => setTimeout(resolve, delayMs)));
  } finally {
    isActPending = false;
  }
}

/**
 * Runs each timer inside act, because the tab navigator and the lists set state in timers that
 * can fire between two actions. Under Jest, requestAnimationFrame is a timer too.
 */
export function wrapTimersInAct() {
  const setNodeTimeout = globalThis.setTimeout;
  // A second act would close the queue that a pending act is still draining.
  const runCallback = (callback, ...values) =>
    isActPending ? callback(...values) : act(() => void callback(...values));
  globalThis.setTimeout = (callback, delayMs, ...values) =>
    setNodeTimeout(runCallback, delayMs, callback, ...values);
}
