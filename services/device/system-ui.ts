import * as SplashScreen from 'expo-splash-screen';
import { Appearance } from 'react-native';

import type { SystemUi } from '../system';

/** Keeps the splash screen visible until hideSplashScreen. Call it before the first render. */
export function createSystemUi(): SystemUi {
  void SplashScreen.preventAutoHideAsync();
  return {
    hideSplashScreen: SplashScreen.hide,
    setAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
  };
}
