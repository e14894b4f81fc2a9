import { openSettings, openURL } from 'expo-linking';
import { isAvailableAsync, sendSMSAsync } from 'expo-sms';

import type { Links } from '../sharing';

export const links: Links = {
  // canOpenURL reports false for every scheme that the app has not declared, so it is not asked.
  openUrl: (url) =>
    openURL(url).then(
      () => true,
      () => false,
    ),
  // An sms: URL is not used, because Android's messaging app cuts its body at an encoded `&`.
  async composeText(phone, body) {
    if (!(await isAvailableAsync())) return false;
    await sendSMSAsync(phone, body);
    return true;
  },
  openSystemSettings: openSettings,
};
