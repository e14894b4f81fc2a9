/** Separates a number from an extension, a label or a second number. */
const PHONE_DELIMITER = /[a-z,;#]|\s\/\s/i;

/** The digits and leading `+` of the first number in phone. Empty when phone has no digit. */
export function getDialableNumber(phone: string): string {
  const firstNumber = phone.split(PHONE_DELIMITER).find((part) => /\d/.test(part)) ?? '';
  return (/^\D*\+/.test(firstNumber) ? '+' : '') + firstNumber.replace(/\D/g, '');
}

export function createCallUrl(phone: string): string {
  return `tel:${getDialableNumber(phone)}`;
}

/**
 * Android's stock messaging app percent-decodes the URL, splits it at `&`, and then form-decodes
 * the body. `&`, `+` and `%` survive that only when they are encoded twice.
 */
function encodeAndroidBody(body: string): string {
  return encodeURIComponent(body.replace(/[&+%]/g, encodeURIComponent));
}

/** platform is the value of Platform.OS. iOS reads body after `&`, and Android after `?`. */
export function createTextUrl(phone: string, body: string, platform: string): string {
  const url = `sms:${getDialableNumber(phone)}`;
  if (body === '') return url;
  return platform === 'android'
    ? `${url}?body=${encodeAndroidBody(body)}`
    : `${url}&body=${encodeURIComponent(body)}`;
}

/** platform is the value of Platform.OS. A `geo:` URL opens the maps app that the user chose. */
export function createDirectionsUrl(address: string, platform: string): string {
  const destination = encodeURIComponent(address.replace(/\s*\n\s*/g, ', '));
  return platform === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}`
    : `geo:0,0?q=${destination}`;
}
