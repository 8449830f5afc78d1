import type { NamedManifest } from '@courier/client/manifests/manifest-queries';
import type { Pickup } from '@courier/domain/pickups/pickup';
import type { Receipt } from '@courier/domain/receipts/receipt';
import type { Shipment } from '@courier/printing/documents/shipment';
import { useLingui } from '@lingui/react/macro';
import { useAccount } from '../../client/use-account';
import { useLanguage } from '../../i18n/language-provider';
import {
  createLabelItems,
  createReceiptItem,
  loadHandoverItem,
  loadShipments,
  type PrintItem,
} from './print-jobs';
import { usePrint } from './print-provider';

/** Each function resolves once its job has started. */
interface DocumentPrinting {
  /** Prints the label of every piece, or only that of `piece`. */
  printLabels: (receipt: Receipt, piece?: number) => Promise<void>;
  printReceipt: (receipt: Receipt) => Promise<void>;
  printLabelsAndReceipt: (receipt: Receipt) => Promise<void>;
  printPickupLabels: (pickup: Pickup) => Promise<void>;
  printHandoverSheet: (manifest: NamedManifest) => Promise<void>;
}

export function useDocumentPrinting(): DocumentPrinting {
  const { t } = useLingui();
  const language = useLanguage();
  const { database, ports } = useAccount();
  const print = usePrint();

  const listLabelItems = (shipment: Shipment): PrintItem[] => createLabelItems(shipment, language);
  const listReceiptItems = (shipment: Shipment): PrintItem[] => [
    createReceiptItem(shipment, ports.apiUrl, language),
  ];

  async function printShipments(
    fileName: string,
    receiptIds: string[],
    listItems: (shipment: Shipment) => PrintItem[],
  ): Promise<void> {
    const shipments = await loadShipments(database, receiptIds);
    print({ fileName, items: shipments.flatMap(listItems) });
  }

  return {
    printLabels: ({ id, number }, piece) =>
      printShipments(t`Label ${number}`, [id], (shipment) =>
        piece ? listLabelItems(shipment).slice(piece - 1, piece) : listLabelItems(shipment),
      ),
    printReceipt: ({ id, number }) => printShipments(t`Receipt ${number}`, [id], listReceiptItems),
    printLabelsAndReceipt: ({ id, number }) =>
      printShipments(number, [id], (shipment) => [
        ...listLabelItems(shipment),
        ...listReceiptItems(shipment),
      ]),
    printPickupLabels: ({ senderName, receiptIds }) =>
      printShipments(t`Labels ${senderName}`, receiptIds, listLabelItems),
    printHandoverSheet: async (manifest) => {
      const { code } = manifest;
      print({
        fileName: t`Handover sheet ${code}`,
        items: [await loadHandoverItem(database, manifest, language)],
      });
    },
  };
}
