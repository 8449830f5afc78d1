import type { Database } from '@courier/client/database/database';
import { queryParcelPage } from '@courier/client/manifests/manifest-parcels';
import type { NamedManifest } from '@courier/client/manifests/manifest-queries';
import { queryPrintableReceipts } from '@courier/client/receipts/printable-receipts';
import { queryRecords } from '@courier/client/records/record-queries';
import { getBranch } from '@courier/domain/branches/branch';
import type { CommandRequest } from '@courier/domain/commands/registry';
import { getPieceCount, listPieceNumbers } from '@courier/domain/manifests/piece-count';
import type { Language } from '@courier/domain/users/user';
import { LIMITS } from '@courier/domain/validation/limits';
import { layOutHandoverSheet } from '@courier/printing/documents/handover-sheet';
import { layOutLabel } from '@courier/printing/documents/label';
import { layOutSenderReceipt } from '@courier/printing/documents/sender-receipt';
import type { Shipment } from '@courier/printing/documents/shipment';
import type { PrintDocument } from '@courier/printing/layout/blocks';

export interface PrintItem {
  document: PrintDocument;
  /** Submitted once the document is sent or saved, so that the next print of it is a copy. */
  printCommand?: CommandRequest;
}

export interface PrintJob {
  /** The name of the job's PDF, without the extension. */
  fileName: string;
  items: PrintItem[];
}

/** Leaves out cancelled receipts. */
export async function loadShipments(database: Database, receiptIds: string[]): Promise<Shipment[]> {
  const branches = await database.read(queryRecords('branch'));
  const receipts = await database.read(queryPrintableReceipts(receiptIds));
  return receipts.map((receipt) => ({
    receipt,
    originBranch: getBranch(branches, receipt.originBranchId),
    destinationBranch: branches.find(({ id }) => id === receipt.destinationBranchId) ?? null,
  }));
}

export function createLabelItems(shipment: Shipment, language: Language): PrintItem[] {
  const { id: receiptId, pieces, printedPieces } = shipment.receipt;
  return listPieceNumbers(pieces).map((piece) => ({
    document: layOutLabel(shipment, piece, { language, isCopy: printedPieces.includes(piece) }),
    printCommand: { name: 'print.recordLabel', input: { receiptId, piece } },
  }));
}

export function createReceiptItem(
  shipment: Shipment,
  serverUrl: string,
  language: Language,
): PrintItem {
  const { id: receiptId, receiptPrinted } = shipment.receipt;
  return {
    document: layOutSenderReceipt(shipment, serverUrl, { language, isCopy: receiptPrinted }),
    printCommand: { name: 'print.recordReceipt', input: { receiptId } },
  };
}

export async function loadHandoverItem(
  database: Database,
  manifest: NamedManifest,
  language: Language,
): Promise<PrintItem> {
  const branches = await database.read(queryRecords('branch'));
  const parcels = await database.read(
    queryParcelPage(manifest.id, 'all', undefined, LIMITS.receiptsPerManifest),
  );
  const handover = {
    manifest,
    originBranch: getBranch(branches, manifest.originBranchId),
    receiverName: manifest.targetName ?? '',
    parcels: parcels
      .map(({ item, receipt }) => ({
        receipt,
        loadedPieceCount: getPieceCount(item, 'loading').countedCount,
      }))
      .sort((left, right) => (left.receipt.number < right.receipt.number ? -1 : 1)),
  };
  return {
    document: layOutHandoverSheet(handover, { language, isCopy: manifest.sheetPrinted }),
    printCommand: { name: 'print.recordSheet', input: { manifestId: manifest.id } },
  };
}
