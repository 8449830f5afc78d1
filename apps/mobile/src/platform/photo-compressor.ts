import type * as Manipulator from 'expo-image-manipulator';
import type { Picture } from './camera';

/** The files that the camera and the image manipulator write to the cache. */
export interface CacheFiles {
  read: (uri: string) => Promise<Uint8Array>;
  delete: (uri: string) => void;
}

/** Resolves to a JPEG of about 200 KB or less, and deletes the full-size picture. */
export type PhotoCompressor = (picture: Picture) => Promise<Uint8Array>;

interface Encoding {
  maxEdgePixels: number;
  quality: number;
}

const TARGET_BYTES = 220 * 1024;
const BEST_ENCODING: Encoding = { maxEdgePixels: 1280, quality: 0.7 };
const SMALLER_ENCODINGS: Encoding[] = [
  { maxEdgePixels: 1280, quality: 0.5 },
  { maxEdgePixels: 1024, quality: 0.5 },
  { maxEdgePixels: 800, quality: 0.4 },
];

export function createPhotoCompressor(
  { ImageManipulator, SaveFormat }: Pick<typeof Manipulator, 'ImageManipulator' | 'SaveFormat'>,
  cacheFiles: CacheFiles,
): PhotoCompressor {
  async function encodeJpeg(picture: Picture, encoding: Encoding): Promise<Uint8Array> {
    const scale = Math.min(1, encoding.maxEdgePixels / Math.max(picture.width, picture.height));
    const context = ImageManipulator.manipulate(picture.uri);
    let image: Manipulator.ImageRef | undefined;
    try {
      image = await context.resize({ width: Math.round(picture.width * scale) }).renderAsync();
      const { uri } = await image.saveAsync({
        format: SaveFormat.JPEG,
        compress: encoding.quality,
      });
      const jpeg = await cacheFiles.read(uri);
      cacheFiles.delete(uri);
      return jpeg;
    } finally {
      // A decoded picture holds tens of megabytes of native memory until it is released.
      context.release();
      image?.release();
    }
  }

  return async (picture) => {
    let jpeg = await encodeJpeg(picture, BEST_ENCODING);
    for (const encoding of SMALLER_ENCODINGS) {
      if (jpeg.length > TARGET_BYTES) jpeg = await encodeJpeg(picture, encoding);
    }
    cacheFiles.delete(picture.uri);
    return jpeg;
  };
}
