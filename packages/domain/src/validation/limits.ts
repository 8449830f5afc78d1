const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  jsonBodyBytes: 2 * MEGABYTE,
  commandsPerPush: 500,
  photoBytes: 5 * MEGABYTE,
  photosPerOutcome: 3,
  importFileBytes: 5 * MEGABYTE,
  importRowCount: 20_000,
  importColumnCount: 256,
  importUnpackedBytes: 50 * MEGABYTE,
  importCellCount: 5_000_000,
  addressLength: 300,
  freeTextLength: 500,
  amountRupiah: 10_000_000_000,
  receiptsPerManifest: 2_000,
  piecesPerReceipt: 50,
} as const;
