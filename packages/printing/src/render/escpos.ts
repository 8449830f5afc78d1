import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { BannerBlock, Block, PrintDocument, RowBlock } from '../layout/blocks';
import { PAPER_METRICS, type PaperMetrics, type PaperWidthMm } from '../layout/paper';
import { toPrinterText } from './printer-text';
import { drawBarcode, drawQrCode, MAX_RASTER_BYTES } from './rasters';

const LINE_FEED = 0x0a;
/** Blank lines that move the last printed line past the tear bar or the cutter. */
const FEED_LINE_COUNT: Record<PaperWidthMm, number> = { 58: 3, 80: 5 };

function encodeRow(encoder: ReceiptPrinterEncoder, block: RowBlock, paper: PaperMetrics): void {
  const left = toPrinterText(block.left);
  const right = toPrinterText(block.right);
  const gapLength = Math.floor(paper.columnCount / block.scale) - left.length - right.length;
  encoder.size(block.scale).bold(block.isBold);
  if (gapLength > 0) encoder.line(left + ' '.repeat(gapLength) + right);
  else encoder.line(left).align('right').line(right);
}

/** Reduces the scale of a long banner, so that an amount is never split over two lines. */
function encodeBanner(
  encoder: ReceiptPrinterEncoder,
  block: BannerBlock,
  paper: PaperMetrics,
): void {
  const text = toPrinterText(block.text);
  const scale = Math.max(1, Math.min(block.scale, Math.floor(paper.columnCount / text.length)));
  const lineLength = Math.floor(paper.columnCount / scale);
  const centeredText = text.padStart(Math.floor((lineLength + text.length) / 2)).padEnd(lineLength);
  encoder.size(scale).bold(true).invert(true).line(centeredText);
}

function encodeBlock(encoder: ReceiptPrinterEncoder, block: Block, paper: PaperMetrics): void {
  switch (block.kind) {
    case 'text':
      encoder
        .align(block.align)
        .size(block.scale)
        .bold(block.isBold)
        .line(toPrinterText(block.text));
      break;
    case 'row':
      encodeRow(encoder, block, paper);
      break;
    case 'banner':
      encodeBanner(encoder, block, paper);
      break;
    case 'rule':
      encoder.line('-'.repeat(paper.columnCount));
      break;
    case 'space':
      encoder.newline(block.lineCount);
      break;
    case 'barcode':
      encoder.align('center').image(drawBarcode(block.value, paper));
      break;
    case 'qr':
      // The blank lines are the quiet zone, at one byte each.
      encoder
        .newline()
        .align('center')
        .image(drawQrCode(block.value, paper))
        .align('left')
        .newline();
      break;
  }
  encoder.align('left').size(1).bold(false).invert(false);
}

export function renderEscPos(document: PrintDocument, paperMm: PaperWidthMm): Uint8Array {
  const paper = PAPER_METRICS[paperMm];
  const encoder = new ReceiptPrinterEncoder({
    language: 'esc-pos',
    columns: paper.columnCount,
    imageMode: 'raster',
    newline: '\n',
    feedAfterBlock: false,
    errors: 'strict',
  }).initialize();
  for (const block of document.blocks) encodeBlock(encoder, block, paper);
  encoder.newline(FEED_LINE_COUNT[paperMm]);
  // 58 mm printers have a tear bar and no cutter.
  if (paperMm === 80) encoder.cut('partial');
  return encoder.encode();
}

/**
 * Returns the bytes to send after an interrupted document. The printer may still be waiting for
 * the rest of a raster, and would consume the next document as image data. NUL bytes complete the
 * raster in white and are ignored after it; the line feeds separate the two documents.
 */
export function createRecoveryBytes(): Uint8Array {
  return new Uint8Array(MAX_RASTER_BYTES + FEED_LINE_COUNT[58]).fill(LINE_FEED, MAX_RASTER_BYTES);
}
