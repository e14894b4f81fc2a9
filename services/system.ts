import type { ColorScheme } from '@/theme';

export interface Clock {
  getNow(): Date;
  /** Calls listener at the start of each minute. Returns the unsubscribe function. */
  subscribeToMinutes(listener: () => void): () => void;
}

export interface AppLifecycle {
  /** Returns the unsubscribe function. */
  subscribe(listener: (state: 'foreground' | 'background') => void): () => void;
}

export interface Haptics {
  playFeedback(kind: 'selection' | 'success' | 'error'): void;
}

export interface SystemUi {
  hideSplashScreen(): void;
  /** Applies the appearance to native dialogs, pickers and the keyboard. */
  setAppearance(appearance: ColorScheme | 'system'): void;
}
