import { RefusalError } from '@courier/domain/refusals/refusal';
import sharp from 'sharp';
import { createLimitError } from '../http/error-handler';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const MAX_MEGAPIXELS = 25;
const MAX_STORED_EDGE_PIXELS = 2048;

function refuseImage(): never {
  throw new RefusalError({
    refusal: {
      code: 'invalid_input',
      message: 'The body is not a complete JPEG, PNG or WebP image.',
    },
  });
}

/**
 * Decodes an upload and encodes it again as an upright JPEG, which drops its metadata and anything
 * else that is not pixels. The size is checked from the header, before any pixel is decoded.
 */
export async function normalizeImage(bytes: Uint8Array): Promise<Uint8Array> {
  if (bytes.length === 0) refuseImage();
  const image = sharp(bytes, { autoOrient: true, failOn: 'error', limitInputPixels: false });
  const { format, width, height } = await image.metadata().catch(refuseImage);
  if (!ACCEPTED_FORMATS.includes(format)) refuseImage();
  if (width * height > MAX_MEGAPIXELS * 1_000_000)
    throw createLimitError(`${MAX_MEGAPIXELS} megapixels`);

  return image
    .resize(MAX_STORED_EDGE_PIXELS, MAX_STORED_EDGE_PIXELS, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .jpeg({ quality: 75 })
    .toBuffer()
    .catch(refuseImage);
}
