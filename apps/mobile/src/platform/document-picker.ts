import type * as ExpoDocumentPicker from 'expo-document-picker';
import type { CacheFiles } from './photo-compressor';

export interface PickedDocument {
  name: string;
  bytes: Uint8Array;
}

export type DocumentPicker = (
  maxByteCount: number,
) => Promise<PickedDocument | 'cancelled' | 'too_large'>;

export function createDocumentPicker(
  { getDocumentAsync }: Pick<typeof ExpoDocumentPicker, 'getDocumentAsync'>,
  cacheFiles: CacheFiles,
): DocumentPicker {
  return async (maxByteCount) => {
    // Android providers label a CSV file with many MIME types, so a filter would disable valid files.
    // iOS lets the app read the copy in the cache, and not the original.
    const { assets } = await getDocumentAsync({
      type: '*/*',
      copyToCacheDirectory: true,
      base64: false,
    });
    const asset = assets?.[0];
    if (!asset) return 'cancelled';
    try {
      if ((asset.size ?? 0) > maxByteCount) return 'too_large';
      const bytes = await cacheFiles.read(asset.uri);
      // An Android provider may report no size.
      return bytes.length > maxByteCount ? 'too_large' : { name: asset.name, bytes };
    } finally {
      cacheFiles.delete(asset.uri);
    }
  };
}
