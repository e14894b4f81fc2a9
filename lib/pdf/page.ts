import { joinDetails } from '@/domain/formatter';
import type { BusinessProfile } from '@/domain/schemas/profile';
import { PDF_MARGIN_POINTS } from '@/services/sharing';

import { readImageDataUri } from './image-data-uri';
import { type Content, markup } from './markup';
import type { PdfContext } from './pdf-context';
import { STYLES } from './styles';

export interface PageBadge {
  label: string;
  tone: 'neutral' | 'success' | 'warning' | 'danger';
}

/** What one kind of PDF puts on the shared page. */
export interface PageContent {
  /** Names the file, such as `INV-0127`. */
  name: string;
  heading: string;
  subheading: string;
  badge?: PageBadge;
  body: Content;
}

function renderBusiness(profile: BusinessProfile, logoUri: string | null) {
  const details = [
    profile.address,
    joinDetails(profile.phone, profile.email),
    profile.taxId && `Tax ID ${profile.taxId}`,
  ];
  return markup`<div class="business">
    ${logoUri && markup`<img class="logo" alt="Logo" src="${logoUri}">`}
    <div>
      <h2>${profile.name}</h2>
      ${details.map((detail) => detail && markup`<p class="detail">${detail}</p>`)}
    </div>
  </div>`;
}

export async function renderPage(
  { name, heading, subheading, badge, body }: PageContent,
  { document: { profile }, images, paperSize }: PdfContext,
): Promise<string> {
  const logoUri = await readImageDataUri(images, profile.logoUri);
  return markup`<!DOCTYPE html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="format-detection" content="telephone=no, date=no, address=no, email=no">
  <title>${name}</title>
  <style>@page { size: ${paperSize}; margin: ${String(PDF_MARGIN_POINTS)}pt; } ${STYLES}</style>
</head>
<body>
  <main>
    <header>
      ${renderBusiness(profile, logoUri)}
      <div class="heading">
        <h1>${heading}</h1>
        <strong>${subheading}</strong>
        ${badge && markup`<span class="badge ${badge.tone}">${badge.label}</span>`}
      </div>
    </header>
    ${body}
  </main>
</body>
</html>`.toString();
}
