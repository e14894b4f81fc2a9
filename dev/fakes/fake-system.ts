import type { AppLifecycle, Clock, Haptics, SystemUi } from '@/services/system';

import { createListenerSet } from './listener-set';

/** A clock that stands still until setNow is called. */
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

export function createFakeHaptics() {
  const playedKinds: Parameters<Haptics['playFeedback']>[0][] = [];
  const haptics: Haptics = { playFeedback: (kind) => void playedKinds.push(kind) };
  return { ...haptics, playedKinds };
}

export function createFakeSystemUi() {
  const systemUi: SystemUi & { isSplashScreenVisible: boolean; appearance: string } = {
    isSplashScreenVisible: true,
    appearance: 'system',
    hideSplashScreen: () => void (systemUi.isSplashScreenVisible = false),
    setAppearance: (appearance) => void (systemUi.appearance = appearance),
  };
  return systemUi;
}
