import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { useFeedback } from '@/hooks/useFeedback';
import { createCallUrl, createDirectionsUrl, getDialableNumber } from '@/lib/links/contact-urls';

/** Opens the phone, messages and maps apps. Each function reports its own failure. */
export function useContactActions() {
  const { links } = useServices();
  const { runAction, showErrorMessage } = useFeedback();

  function openApp(appName: string, requestApp: () => Promise<boolean>) {
    return runAction(async () => {
      if (!(await requestApp())) showErrorMessage(`There’s no ${appName} app on this device.`);
    });
  }

  /** Shows a message and returns false when phone cannot be dialed. */
  function checkPhone(phone: string): boolean {
    const isDialable = getDialableNumber(phone) !== '';
    if (!isDialable) showErrorMessage('There’s no phone number yet. Add one first.');
    return isDialable;
  }

  async function startCall(phone: string) {
    if (checkPhone(phone)) await openApp('phone', () => links.openUrl(createCallUrl(phone)));
  }

  async function composeText(phone: string, body = '') {
    if (!checkPhone(phone)) return;
    await openApp('messages', () => links.composeText(getDialableNumber(phone), body));
  }

  async function openDirections(address: string) {
    if (address === '') showErrorMessage('There’s no address yet. Add one first.');
    else await openApp('maps', () => links.openUrl(createDirectionsUrl(address, Platform.OS)));
  }

  return { checkPhone, startCall, composeText, openDirections };
}
