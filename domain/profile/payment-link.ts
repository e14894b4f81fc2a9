import { DomainError } from '../errors/domain-error';
import { profileSchema } from '../schemas/profile';

const SCHEME_PATTERN = /^https?:\/\//i;
/** The host excludes `@`, because `https://` before an email address is a valid URL. */
const HOST_AND_PATH_PATTERN = /^(?:[a-z\d-]+\.)+[a-z]{2,}(?::\d+)?(?:[/?#]\S*)?$/i;

/** Adds `https://` to a link typed without it, which a camera app would otherwise read as text. */
export function parsePaymentLink(text: string): string {
  const link = SCHEME_PATTERN.test(text) ? text : `https://${text}`;
  const isValid =
    HOST_AND_PATH_PATTERN.test(link.replace(SCHEME_PATTERN, '')) &&
    profileSchema.shape.paymentLink.safeParse(link).success;
  if (isValid) return link;
  throw new DomainError('invalidPaymentLink', `paymentLink (${text}) is not a web link`, {});
}
