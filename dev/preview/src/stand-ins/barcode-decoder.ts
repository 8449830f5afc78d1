import decoderUrl from 'zxing-wasm/reader/zxing_reader.wasm';

type DecoderModule = typeof import('barcode-detector');

// The default location of the WebAssembly file is a CDN.
const DECODER_OVERRIDES = { locateFile: (): string => decoderUrl };

/** Loads the decoder that expo-camera also uses in a browser. */
export async function loadBarcodeDecoder(): Promise<DecoderModule> {
  const decoder = await import('barcode-detector');
  decoder.prepareZXingModule({ overrides: DECODER_OVERRIDES });
  return decoder;
}

export async function decodeBarcodes(image: HTMLCanvasElement): Promise<string[]> {
  const { BarcodeDetector } = await loadBarcodeDecoder();
  const barcodes = await new BarcodeDetector().detect(image);
  return barcodes.map(({ rawValue }) => rawValue);
}
