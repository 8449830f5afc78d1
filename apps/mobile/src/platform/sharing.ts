import { TaskQueue } from '@courier/client/database/task-queue';
import { XLSX_MIME_TYPE } from '@courier/domain/reports/xlsx-mime-type';
import type { HtmlPages } from '@courier/printing/render/html';
import type { File } from 'expo-file-system';
import type { printToFileAsync } from 'expo-print';
import type { shareAsync } from 'expo-sharing';

/** `UTI` is the iOS equivalent of the MIME type. */
const FILE_FORMATS = {
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  xlsx: {
    mimeType: XLSX_MIME_TYPE,
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
};

type FileFormat = keyof typeof FILE_FORMATS;

/**
 * Each method opens the share sheet and resolves when it closes, whether or not the user chose a
 * target. `baseName` is the file name without its extension, and may contain entered text.
 */
export interface Sharing {
  shareFile: (baseName: string, format: FileFormat, bytes: Uint8Array) => Promise<void>;
  sharePdf: (baseName: string, pages: HtmlPages) => Promise<void>;
}

export interface CacheFile extends Pick<File, 'uri' | 'create' | 'bytes' | 'delete'> {
  write(bytes: Uint8Array): void;
}

/** The parts of expo-file-system, expo-print and expo-sharing that sharing uses. */
export interface SharingLibraries {
  File: new (...uris: string[]) => CacheFile;
  Paths: { cache: { uri: string } };
  printToFileAsync: typeof printToFileAsync;
  shareAsync: typeof shareAsync;
}

export function createSharing(libraries: SharingLibraries): Sharing {
  // Android rejects a share while another share sheet is open.
  const shareQueue = new TaskQueue();

  function shareFile(baseName: string, format: FileFormat, bytes: Uint8Array): Promise<void> {
    const fileName = `${baseName.replace(/[^\p{L}\p{N}_]+/gu, '-')}.${format}`;
    return shareQueue.run(() => {
      // The file stays in the cache, because the receiving app may read it after the sheet closes.
      const file = new libraries.File(libraries.Paths.cache.uri, 'shared', fileName);
      file.create({ intermediates: true, overwrite: true });
      file.write(bytes);
      return libraries.shareAsync(file.uri, FILE_FORMATS[format]);
    });
  }

  async function renderPdf({ html, widthPt, heightPt }: HtmlPages): Promise<Uint8Array> {
    // Without `textZoom`, Android's WebView scales the text by the system font size.
    const { uri } = await libraries.printToFileAsync({
      html,
      width: widthPt,
      height: heightPt,
      textZoom: 100,
    });
    const file = new libraries.File(uri);
    const bytes = await file.bytes();
    file.delete();
    return bytes;
  }

  return {
    shareFile,
    sharePdf: async (baseName, pages) => shareFile(baseName, 'pdf', await renderPdf(pages)),
  };
}
