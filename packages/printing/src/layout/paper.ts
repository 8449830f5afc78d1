export type PaperWidthMm = 58 | 80;

/** Sizes in printer dots, at 8 dots per millimeter. */
export interface PaperMetrics {
  printableDots: number;
  /** Characters per line at text scale 1. */
  columnCount: number;
  barcodeModuleDots: number;
  maxQrModuleDots: number;
}

export const PAPER_METRICS: Record<PaperWidthMm, PaperMetrics> = {
  58: { printableDots: 384, columnCount: 32, barcodeModuleDots: 2, maxQrModuleDots: 5 },
  80: { printableDots: 576, columnCount: 48, barcodeModuleDots: 3, maxQrModuleDots: 7 },
};
