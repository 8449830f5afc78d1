import { extractScannedCodes } from '@courier/domain/numbers/label-code';
import { encodeCode128, encodeQrCode, type ModuleMatrix } from '@courier/printing/render/symbols';

const WIDTH = 660;
const HEIGHT = 240;

interface Placement {
  left: number;
  moduleWidth: number;
  moduleHeight: number;
}

function drawSymbol(
  context: CanvasRenderingContext2D,
  modules: ModuleMatrix,
  { left, moduleWidth, moduleHeight }: Placement,
): void {
  context.setTransform(moduleWidth, 0, 0, moduleHeight, left, 50);
  for (const [y, row] of modules.entries()) {
    for (const [x, isBlack] of row.entries()) if (isBlack) context.fillRect(x, y, 1, 1);
  }
  context.resetTransform();
}

/** Returns a data URL with `code` as a QR code and, if it holds a document number, that as a Code128. */
export function drawLabelImage(code: string): string {
  const canvas = Object.assign(document.createElement('canvas'), { width: WIDTH, height: HEIGHT });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2D context.');
  const number = extractScannedCodes(code)[0]?.text;

  context.fillStyle = 'white';
  context.fillRect(0, 0, WIDTH, HEIGHT);
  context.fillStyle = 'black';
  context.font = '700 34px Roboto, sans-serif';
  context.fillText(number ?? code, 60, 196, 330);
  if (number)
    drawSymbol(context, encodeCode128(number), { left: 60, moduleWidth: 2, moduleHeight: 105 });
  drawSymbol(context, encodeQrCode(code), { left: 450, moduleWidth: 7, moduleHeight: 7 });
  return canvas.toDataURL();
}
