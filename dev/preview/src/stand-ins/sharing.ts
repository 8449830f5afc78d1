import type { CacheFile, SharingLibraries } from '@courier/mobile/src/platform/sharing';
import { showShareSheet, type SharedFile } from './share-sheet';

export interface SharingControls {
  /** The file on the open share sheet, or null while the sheet is closed. */
  getOpenFile: () => SharedFile | null;
}

interface SharingStandIn {
  libraries: SharingLibraries;
  controls: SharingControls;
}

export function createSharingStandIn(): SharingStandIn {
  const bytesByUri = new Map<string, Uint8Array<ArrayBuffer>>();
  let openFile: SharedFile | null = null;

  function readFile(uri: string): Uint8Array<ArrayBuffer> {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`File ${uri} does not exist.`);
    return bytes;
  }

  class MemoryFile implements CacheFile {
    readonly uri: string;

    constructor(...uris: string[]) {
      this.uri = uris.join('/');
    }

    create(): void {
      this.write(new Uint8Array());
    }

    write(bytes: Uint8Array): void {
      bytesByUri.set(this.uri, bytes.slice());
    }

    bytes(): Promise<Uint8Array<ArrayBuffer>> {
      return Promise.resolve(readFile(this.uri));
    }

    delete(): void {
      bytesByUri.delete(this.uri);
    }
  }

  return {
    libraries: {
      File: MemoryFile,
      Paths: { cache: { uri: 'file:///cache' } },
      printToFileAsync(options) {
        const uri = `file:///cache/Print/${crypto.randomUUID()}.pdf`;
        bytesByUri.set(uri, new TextEncoder().encode(options?.html));
        return Promise.resolve({ uri, numberOfPages: 1 });
      },
      async shareAsync(uri, options) {
        if (openFile) throw new Error('Another share request is being processed now.');
        const name = uri.slice(uri.lastIndexOf('/') + 1);
        openFile = { name, mimeType: options?.mimeType ?? '*/*', bytes: readFile(uri) };
        await showShareSheet(openFile);
        openFile = null;
      },
    },
    controls: { getOpenFile: () => openFile },
  };
}
