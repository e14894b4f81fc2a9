import { openSettings, openURL } from 'expo-linking';

import type { Links } from '../sharing';

export const links: Links = {
  // canOpenURL reports false for every scheme that the app has not declared, so it is not asked.
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  openSystemSettings: openSettings,
};
