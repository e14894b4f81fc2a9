import type { Clock } from '../system';

const MINUTE_MS = 60_000;

export function createClock(getTime: () => number = Date.now): Clock {
  return {
    getNow: () => new Date(getTime()),
    subscribeToMinutes(listener) {
      // An interval would drift, so each timeout is computed from the current time.
      const scheduleTick = () => setTimeout(handleTick, MINUTE_MS - (getTime() % MINUTE_MS));
      let timeout = scheduleTick();

      function handleTick() {
        timeout = scheduleTick();
        listener();
      }
      return () => clearTimeout(timeout);
    },
  };
}
