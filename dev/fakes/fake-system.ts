import type { AppLifecycle, Clock, Haptics, SystemUi } from '@/services/system';

import { createListenerSet } from './listener-set';

/** A clock whose time changes only through setNow. */
export function createFakeClock(initialNow: Date) {
  const listeners = createListenerSet();
  let now = initialNow;
  const clock: Clock = { getNow: () => new Date(now), subscribeToMinutes: listeners.subscribe };

  return {
    ...clock,
    setNow(nextNow: Date) {
      now = nextNow;
      listeners.emit();
    },
  };
}

export function createFakeLifecycle() {
  const listeners = createListenerSet<['foreground' | 'background']>();
  const lifecycle: AppLifecycle = { subscribe: listeners.subscribe };
  return { ...lifecycle, setState: listeners.emit };
}

export function createFakeHaptics(): Haptics {
  return { playFeedback() {} };
}

export function createFakeSystemUi(): SystemUi {
  return { hideSplashScreen() {}, setAppearance() {} };
}
