const NATIONAL_DIGIT_COUNT = 10;
const EXTENSION_PATTERN = /(\d)[\s,]*(?:x|ext|#).*/i;

export function getDigits(text: string): string {
  return text.replace(/\D/g, '');
}

/** Equal for two spellings of one number, with or without a country code or an extension. */
export function getPhoneKey(phone: string): string {
  return getDigits(phone.replace(EXTENSION_PATTERN, '$1'))
    .slice(-NATIONAL_DIGIT_COUNT)
    .replace(/^0+/, '');
}

/** True when text consists of digits and phone punctuation. */
export function isPhoneText(text: string): boolean {
  return /^[\s()+./-]*\d[\d\s()+./-]*$/.test(text);
}
