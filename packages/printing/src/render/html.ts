import escapeHtml from 'escape-html';
import type { Block, ImageBlock, PdfDocument, TextScale } from '../layout/blocks';
import type { PaperWidthMm } from '../layout/paper';
import { encodeCode128, encodeQrCode, getColumnCount, type ModuleMatrix } from './symbols';

export type PageFormat = PaperWidthMm | 'a4';

/** The input of the PDF service. Page sizes are in points. */
export interface HtmlPages {
  html: string;
  widthPt: number;
  heightPt: number;
}

const POINTS_PER_MM = 72 / 25.4;
const A4_HEIGHT_PT = 842;

/** `remPt` is the size of normal text. Every other length is in `rem`. */
const PAGE_METRICS: Record<PageFormat, { widthPt: number; remPt: number; paddingRem: number }> = {
  58: { widthPt: 164, remPt: 8, paddingRem: 1 },
  80: { widthPt: 227, remPt: 9, paddingRem: 1.25 },
  a4: { widthPt: 595, remPt: 11, paddingRem: 4 },
};

const FONT_SIZE_REM: Record<TextScale, number> = { 1: 1, 2: 1.7, 3: 2.6, 4: 3.6 };
const LINE_HEIGHT = 1.3;
/** The width of a bold capital, with an allowance for the space that word wrapping leaves. */
const WIDE_CHARACTER_EM = 0.8;
const RULE_MARGIN_REM = 0.5;
const BARCODE_SIZE_REM = { maxWidth: 24, height: 4 };
const QR_SIZE_REM = 10;
const QUIET_ZONE_MODULES = { barcode: 10, qr: 4 };

/** Renders inline SVG whose view box includes the quiet zone. */
function renderSymbol(kind: 'barcode' | 'qr', modules: ModuleMatrix): string {
  const marginX = QUIET_ZONE_MODULES[kind];
  const marginY = kind === 'qr' ? marginX : 0;
  const size = `${getColumnCount(modules) + 2 * marginX} ${modules.length + 2 * marginY}`;
  const path = modules
    .flatMap((row, y) => row.map((isBlack, x) => (isBlack ? `M${x} ${y}h1v1h-1z` : '')))
    .join('');
  return `<svg class="${kind}" viewBox="${-marginX} ${-marginY} ${size}" preserveAspectRatio="none"><path d="${path}"/></svg>`;
}

function renderFont(scale: TextScale, isBold: boolean): string {
  return `font-size:${FONT_SIZE_REM[scale]}rem;font-weight:${isBold ? 700 : 400}`;
}

function renderImages({ dataUris, heightMm }: ImageBlock): string {
  const images = dataUris.map((dataUri) => `<img alt="" src="${escapeHtml(dataUri)}">`);
  return `<div class="images" style="height:${heightMm}mm">${images.join('')}</div>`;
}

function renderBlock(block: Block | ImageBlock): string {
  switch (block.kind) {
    case 'text':
      return `<p style="${renderFont(block.scale, block.isBold)};text-align:${block.align}">${escapeHtml(block.text)}</p>`;
    case 'row':
      return `<p class="row" style="${renderFont(block.scale, block.isBold)}"><span>${escapeHtml(block.left)}</span> <span>${escapeHtml(block.right)}</span></p>`;
    case 'banner':
      return `<p class="banner" style="${renderFont(block.scale, true)}">${escapeHtml(block.text)}</p>`;
    case 'rule':
      return '<hr>';
    case 'space':
      return `<div style="height:${block.lineCount * LINE_HEIGHT}rem"></div>`;
    case 'barcode':
      return renderSymbol('barcode', encodeCode128(block.value));
    case 'qr':
      return renderSymbol('qr', encodeQrCode(block.value));
    case 'images':
      return renderImages(block);
  }
}

/** The padding is in the page because expo-print applies its `margins` option only on iOS. */
function renderStyleSheet(format: PageFormat): string {
  const { remPt, paddingRem } = PAGE_METRICS[format];
  return `
html{font:${remPt}pt/${LINE_HEIGHT} Roboto,Helvetica,Arial,sans-serif;color:#000;background:#fff;-webkit-text-size-adjust:none;-webkit-print-color-adjust:exact;print-color-adjust:exact}
body{margin:0}
section{padding:${paddingRem}rem;-webkit-box-decoration-break:clone;box-decoration-break:clone}
section+section{page-break-before:always}
p{margin:0;white-space:pre-line;word-break:break-word}
hr{margin:${RULE_MARGIN_REM}rem 0;border:0;border-top:0.5pt solid #000}
svg{display:block;margin:0 auto;page-break-inside:avoid}
.images{display:flex;justify-content:center;column-gap:0.5rem;page-break-inside:avoid}
img{min-width:0;height:100%;object-fit:contain;object-position:top}
.row{display:flex;flex-wrap:wrap;column-gap:0.5rem}
.row span+span{margin-left:auto;text-align:right}
.banner{background:#000;color:#fff;text-align:center}
.barcode{width:100%;max-width:${BARCODE_SIZE_REM.maxWidth}rem;height:${BARCODE_SIZE_REM.height}rem}
.qr{width:${QR_SIZE_REM}rem;height:${QR_SIZE_REM}rem}`;
}

function estimateBlockHeightRem(block: Block | ImageBlock, format: PageFormat): number {
  const { widthPt, remPt, paddingRem } = PAGE_METRICS[format];
  const estimateTextHeight = (text: string, scale: TextScale): number => {
    const lineLength =
      (widthPt / remPt - 2 * paddingRem) / (FONT_SIZE_REM[scale] * WIDE_CHARACTER_EM);
    const lineCount = text
      .split('\n')
      .reduce((count, line) => count + Math.max(1, Math.ceil(line.length / lineLength)), 0);
    return lineCount * FONT_SIZE_REM[scale] * LINE_HEIGHT;
  };
  switch (block.kind) {
    case 'text':
    case 'banner':
      return estimateTextHeight(block.text, block.scale);
    case 'row':
      return estimateTextHeight(block.left + block.right, block.scale);
    case 'rule':
      return LINE_HEIGHT;
    case 'space':
      return block.lineCount * LINE_HEIGHT;
    case 'barcode':
      return BARCODE_SIZE_REM.height;
    case 'qr':
      return QR_SIZE_REM;
    case 'images':
      return (block.heightMm * POINTS_PER_MM) / remPt;
  }
}

/**
 * The PDF service needs the page height before it lays the text out, so the height of a roll page
 * is overestimated. Content that still exceeds it continues on another page.
 */
function estimatePageHeightPt({ blocks }: PdfDocument, format: PageFormat): number {
  if (format === 'a4') return A4_HEIGHT_PT;
  const { remPt, paddingRem } = PAGE_METRICS[format];
  const contentRem = blocks.reduce((sum, block) => sum + estimateBlockHeightRem(block, format), 0);
  return Math.min(2 * A4_HEIGHT_PT, Math.ceil((contentRem + 2 * paddingRem) * remPt));
}

/** Renders `documents`, of which there is at least one, each starting on a new page. */
export function renderHtml(documents: readonly PdfDocument[], format: PageFormat): HtmlPages {
  const sections = documents.map(
    ({ language, blocks }) =>
      `<section lang="${language}">\n${blocks.map(renderBlock).join('\n')}\n</section>`,
  );
  return {
    html: `<!doctype html>
<html><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<style>@page{margin:0}${renderStyleSheet(format)}</style></head>
<body>${sections.join('')}</body></html>`,
    widthPt: PAGE_METRICS[format].widthPt,
    heightPt: Math.max(...documents.map((document) => estimatePageHeightPt(document, format))),
  };
}
