import { recordLabelPrint, recordReceiptPrint } from './record-receipt-print';
import { recordSheetPrint } from './record-sheet-print';

/** Each records a document's first print, after which every phone marks that document COPY. */
export const PRINT_COMMANDS = {
  'print.recordLabel': recordLabelPrint,
  'print.recordReceipt': recordReceiptPrint,
  'print.recordSheet': recordSheetPrint,
};
