import { Platform } from 'react-native';

import { useServices } from '@/context/services-context';
import { useFeedback } from '@/hooks/useFeedback';
import {
  createCallUrl,
  createDirectionsUrl,
  createTextUrl,
  getDialableNumber,
} from '@/lib/links/contact-urls';

/** Opens the phone, messages and maps apps. Each function reports its own failure. */
export function useContactActions() {
  const { links } = useServices();
  const { showErrorMessage } = useFeedback();

  async function openApp(url: string, appName: string) {
    const isOpened = await links.openUrl(url).catch(() => false);
    if (!isOpened) showErrorMessage(`There’s no ${appName} app on this device.`);
  }

  /** Shows a message and returns false when phone cannot be dialed. */
  function checkPhone(phone: string): boolean {
    const isDialable = getDialableNumber(phone) !== '';
    if (!isDialable) showErrorMessage('There’s no phone number yet. Add one first.');
    return isDialable;
  }

  async function startCall(phone: string) {
    if (checkPhone(phone)) await openApp(createCallUrl(phone), 'phone');
  }

  async function composeText(phone: string, body = '') {
    if (checkPhone(phone)) await openApp(createTextUrl(phone, body, Platform.OS), 'messages');
  }

  async function openDirections(address: string) {
    if (address === '') showErrorMessage('There’s no address yet. Add one first.');
    else await openApp(createDirectionsUrl(address, Platform.OS), 'maps');
  }

  return { checkPhone, startCall, composeText, openDirections };
}
