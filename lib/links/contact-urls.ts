import { getDigits } from '@/domain/text/phone-number';

/** Separates a number from an extension, a label or a second number. */
const PHONE_DELIMITER = /[a-z,;#]|\s\/\s/i;

/** The digits and leading `+` of the first number in phone. Empty when phone has no digit. */
export function getDialableNumber(phone: string): string {
  const firstNumber = phone.split(PHONE_DELIMITER).find((part) => /\d/.test(part)) ?? '';
  return (/^\D*\+/.test(firstNumber) ? '+' : '') + getDigits(firstNumber);
}

export function createCallUrl(phone: string): string {
  return `tel:${getDialableNumber(phone)}`;
}

/** platform is the value of Platform.OS. A `geo:` URL opens the maps app that the user chose. */
export function createDirectionsUrl(address: string, platform: string): string {
  const destination = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}
