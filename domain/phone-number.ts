import { getDigits } from './text-search';

const NATIONAL_DIGIT_COUNT = 10;

/** Equal for two spellings of one number, with or without its country code. Empty without digits. */
export function getPhoneKey(phone: string): string {
  return getDigits(phone).slice(-NATIONAL_DIGIT_COUNT).replace(/^0+/, '');
}

/** True when text consists of digits and phone punctuation. */
export function isPhoneText(text: string): boolean {
  return /^[\s()+./-]*\d[\d\s()+./-]*$/.test(text);
}
