import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: readFileSync(wasmPath) } });

/** Decodes `image`, which is `ImageData` or the bytes of an image file. */
export function decodeSymbols(image) {
  return readBarcodes(image, {
    formats: ['Code128', 'QRCode'],
    tryRotate: false,
    tryInvert: false,
    tryDownscale: false,
  });
}

export function getTextByFormat(symbols) {
  return Object.fromEntries(symbols.map(({ format, text }) => [format, text]));
}
