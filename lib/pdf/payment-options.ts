import type { BusinessProfile } from '@/domain/schemas/profile';

import { markup } from './markup';
import { createQrCodeSvg } from './qr-code';

/** The QR code of the payment link, beside the payment instructions. */
export async function renderPaymentOptions(profile: BusinessProfile) {
  const { name, paymentLink, paymentInstructions } = profile;
  if (!paymentLink && !paymentInstructions) return null;

  // The white space of the page is the code's border.
  const svg = paymentLink && (await createQrCodeSvg(paymentLink, 0));
  return markup`<div class="payment">
    ${svg && markup`<img class="qr-code" alt="QR code of the payment link" src="data:image/svg+xml;base64,${btoa(svg)}">`}
    <div>
      <h3>How to pay</h3>
      <p>${paymentInstructions || `Scan the code to pay ${name}.`}</p>
      <p class="detail">${paymentLink}</p>
    </div>
  </div>`;
}
