import { toDateString } from '@/domain/dates';
import { getRecord } from '@/domain/records';
import type { BusinessDocument } from '@/domain/schemas/document';
import type { Job } from '@/domain/schemas/job';
import type { Quote } from '@/domain/schemas/quote';

import type { BrowserDirectory } from './browser-files';
import { getCanvasBase64 } from './browser-pickers';

/** A color and SVG path data. */
type Fill = [string, string];

interface Drawing {
  width: number;
  height: number;
  fills?: Fill[];
  strokePath?: string;
}

const ROOM_FILLS: Fill[] = [
  ['#D9D4C7', 'M0 0h640v480H0z'],
  ['#A39B8B', 'M0 340h640v140H0z'],
  ['#FFFFFF', 'M400 60h170v140H400z'],
  ['#BBDDF0', 'M410 70h70v120h-70zM490 70h70v120h-70z'],
];
const SOFA_FILLS: Fill[] = [
  ['#7C4A3A', 'M150 230h300v110H150z'],
  ['#96604C', 'M120 290h40v40h280v-40h40v120H120z'],
];
const BOX_FILLS: Fill[] = [
  ['#C79A5B', 'M490 330h120v100H490zM20 310h90v120H20z'],
  ['#B58545', 'M505 250h90v80h-90zM30 240h70v70H30z'],
];

const DRAWINGS: Record<string, Drawing> = {
  'logo.png': {
    width: 256,
    height: 256,
    fills: [
      ['#E8590C', 'M0 0h256v256H0z'],
      ['#FFFFFF', 'M68 60h36v50h48V60h36v136h-36v-52h-48v52H68z'],
    ],
  },
  'before.png': { width: 640, height: 480, fills: [...ROOM_FILLS, ...SOFA_FILLS, ...BOX_FILLS] },
  'after.png': { width: 640, height: 480, fills: ROOM_FILLS },
  'item.png': { width: 640, height: 480, fills: [...ROOM_FILLS, ...SOFA_FILLS] },
  'signature.png': {
    width: 350,
    height: 160,
    strokePath:
      'M40 120C70 20 110 30 80 90s50-20 50 0 25-30 30-5 30 10 45-35-20 70 15 45 30-25 35-5 30 0 55-15',
  },
};

function renderPngBase64({ width, height, fills = [], strokePath }: Drawing): string {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('the canvas has no 2d context');
  for (const [color, path] of fills) {
    context.fillStyle = color;
    context.fill(new Path2D(path));
  }
  context.lineWidth = 3;
  context.stroke(new Path2D(strokePath));
  return getCanvasBase64(canvas, 'image/png');
}

export async function writeSampleImages(images: BrowserDirectory) {
  for (const [name, drawing] of Object.entries(DRAWINGS)) {
    await images.writeBase64(name, renderPngBase64(drawing));
  }
}

/** Adds a logo, photos of completed jobs and resale items, and signatures of accepted quotes. */
export function attachSampleImages(sample: BusinessDocument): BusinessDocument {
  const photos: Job['photos'] = [
    { imageUri: 'before.png', stage: 'before' },
    { imageUri: 'after.png', stage: 'after' },
  ];
  const createSignature = (quote: Quote) => ({
    name: getRecord(sample.customers, quote.customerId).name,
    date: toDateString(new Date(quote.createdAt)),
    imageUri: 'signature.png',
    terms: sample.profile.quoteTerms,
  });

  return {
    ...sample,
    profile: { ...sample.profile, logoUri: 'logo.png' },
    jobs: sample.jobs.map((job) =>
      job.status === 'completed' ? { ...job, photos, printsPhotos: true } : job,
    ),
    haulItems: sample.haulItems.map((item) =>
      item.fate === 'resale' ? { ...item, photoUri: 'item.png' } : item,
    ),
    quotes: sample.quotes.map((quote) =>
      quote.status === 'accepted' ? { ...quote, signature: createSignature(quote) } : quote,
    ),
  };
}
