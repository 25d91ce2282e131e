import { fileURLToPath } from 'node:url';
import { BRAND_MARK } from '@odomark/core';
import sharp from 'sharp';

interface Picture {
  pixels: number;
  /** The mark's share of the picture's height. */
  scale: number;
  /** The corner radius of a violet ground, in hundredths. Without it the ground is clear. */
  corner?: number;
}

// Android shows only a circle of 61% of an adaptive icon for certain.
const PICTURES: Record<string, Picture> = {
  icon: { pixels: 1024, scale: 0.7, corner: 0 },
  'adaptive-icon': { pixels: 1024, scale: 0.48 },
  'monochrome-icon': { pixels: 1024, scale: 0.48 },
  'splash-icon': { pixels: 640, scale: 0.8 },
  'notification-icon': { pixels: 96, scale: 1 },
  favicon: { pixels: 64, scale: 0.8, corner: 22 },
};

function drawing({ pixels, scale, corner }: Picture): string {
  const margin = 50 * (1 - scale);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="0 0 100 100">
    <linearGradient id="violet" x2="0" y2="1">
      <stop stop-color="#8B5CF6"/><stop offset="1" stop-color="#6C2BD9"/>
    </linearGradient>
    ${corner === undefined ? '' : `<rect width="100" height="100" rx="${corner}" fill="url(#violet)"/>`}
    <path d="${BRAND_MARK}" fill="#FFFFFF" fill-rule="evenodd" transform="translate(${margin} ${margin}) scale(${scale})"/>
  </svg>`;
}

for (const [name, picture] of Object.entries(PICTURES)) {
  const image = sharp(Buffer.from(drawing(picture)));
  // The App Store refuses an icon that has an alpha channel.
  if (picture.corner === 0) image.removeAlpha();
  await image
    .png({ compressionLevel: 9 })
    .toFile(fileURLToPath(new URL(`../../frontend/assets/${name}.png`, import.meta.url)));
}
