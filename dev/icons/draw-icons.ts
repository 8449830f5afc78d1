// Draws the app's icon and logo into apps/mobile/assets. Run it with `npx tsx`.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const BRAND_COLOR = '#12439b';

// A taped parcel with speed lines, in a 100 × 100 box centred on the origin.
const LOGO = `
  <g fill="none" stroke="#fff" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M13 -37 45 -19V19L13 37 -19 19V-19Z" />
    <path d="M-19 -19 13 -1 45 -19M13 -1V37M-3 -28 29 -10V4" />
    <path d="M-46 -13H-31M-42 0H-31M-38 13H-31" />
  </g>`;

/** `logoScale` is the logo's share of the image width. */
const IMAGES = [
  { fileName: 'icon.png', sizePixels: 1024, logoScale: 0.7, isOpaque: true },
  // Android crops an adaptive icon to a circle of 61% of its width.
  { fileName: 'adaptive-icon.png', sizePixels: 1024, logoScale: 0.48, isOpaque: false },
  { fileName: 'logo.png', sizePixels: 512, logoScale: 1, isOpaque: false },
];

for (const { fileName, sizePixels, logoScale, isOpaque } of IMAGES) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePixels}" height="${sizePixels}"
    viewBox="-50 -50 100 100"><g transform="scale(${logoScale})">${LOGO}</g></svg>`;
  await sharp(Buffer.from(svg))
    .flatten(isOpaque && { background: BRAND_COLOR })
    .toFile(fileURLToPath(new URL(`../../apps/mobile/assets/${fileName}`, import.meta.url)));
}
