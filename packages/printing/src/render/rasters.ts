// Codes are sent as images because many printers lack the QR command or mishandle Code128 sets.
import type { PaperMetrics } from '../layout/paper';
import { encodeCode128, encodeQrCode, getColumnCount, type ModuleMatrix } from './symbols';

/** The receive buffer of a cheap printer. Every raster is smaller. */
export const MAX_RASTER_BYTES = 4096;

const BARCODE_HEIGHT_DOTS = 64;
/** White rows at the top and bottom of the barcode raster, which separate it from adjacent text. */
const BARCODE_PADDING_DOTS = 2;
/** The largest multiple of 8 whose square raster is under `MAX_RASTER_BYTES`. */
const MAX_QR_SIZE_DOTS = 176;
/** Some printers garble a raster whose height is a multiple of this. */
const GARBLED_HEIGHT_MULTIPLE = 48;
const RGBA_BYTES = 4;

export interface RgbaImage {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

function roundUpToByte(dots: number): number {
  return Math.ceil(dots / 8) * 8;
}

/** Draws `modules` in the center of the smallest raster that printers accept. */
function drawModules(modules: ModuleMatrix, moduleWidth: number, moduleHeight: number): RgbaImage {
  const symbolWidth = getColumnCount(modules) * moduleWidth;
  const symbolHeight = modules.length * moduleHeight;
  const width = roundUpToByte(symbolWidth);
  const minHeight = roundUpToByte(symbolHeight);
  const height = minHeight % GARBLED_HEIGHT_MULTIPLE === 0 ? minHeight + 8 : minHeight;
  const left = Math.floor((width - symbolWidth) / 2);
  const top = Math.floor((height - symbolHeight) / 2);

  const data = new Uint8ClampedArray(width * height * RGBA_BYTES).fill(255);
  for (let y = 0; y < symbolHeight; y++) {
    const row = modules[Math.floor(y / moduleHeight)];
    for (let x = 0; x < symbolWidth; x++) {
      const offset = ((top + y) * width + left + x) * RGBA_BYTES;
      if (row?.[Math.floor(x / moduleWidth)]) data.fill(0, offset, offset + 3);
    }
  }
  return { width, height, data };
}

export function drawBarcode(value: string, paper: PaperMetrics): RgbaImage {
  const barHeight = BARCODE_HEIGHT_DOTS - 2 * BARCODE_PADDING_DOTS;
  return drawModules(encodeCode128(value), paper.barcodeModuleDots, barHeight);
}

export function drawQrCode(value: string, paper: PaperMetrics): RgbaImage {
  const modules = encodeQrCode(value);
  const moduleDots = Math.min(paper.maxQrModuleDots, Math.floor(MAX_QR_SIZE_DOTS / modules.length));
  return drawModules(modules, moduleDots, moduleDots);
}
