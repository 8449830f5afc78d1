import { listPieceNumbers } from '@courier/domain/manifests/piece-count';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useState } from 'react';
import { PickerSheet } from '../../ui/picker-sheet';
import type { DetailAction, DetailActionGroup } from '../receipts/detail/detail-action';
import { useDocumentPrinting } from './use-document-printing';

export function usePrintActions(receipt: Receipt): DetailActionGroup {
  const { t } = useLingui();
  const { printLabels, printReceipt } = useDocumentPrinting();
  const [isChoosingPiece, setIsChoosingPiece] = useState(false);
  if (receipt.status === 'cancelled') return { actions: [] };

  const actions: DetailAction[] = [
    {
      placement: 'header',
      label: t`Print label`,
      icon: 'printer',
      onPress: () => printLabels(receipt),
    },
    {
      placement: 'menu',
      label: t`Print receipt`,
      icon: 'receipt-text-outline',
      onPress: () => printReceipt(receipt),
    },
  ];
  if (receipt.pieces > 1) {
    actions.push({
      placement: 'menu',
      label: t`Print one piece's label`,
      icon: 'printer-outline',
      onPress: () => setIsChoosingPiece(true),
    });
  }

  const pieceCount = receipt.pieces;
  const pieceChoices = listPieceNumbers(pieceCount).map((piece) => ({
    value: String(piece),
    label: t`Piece ${piece} of ${pieceCount}`,
  }));

  function printPiece(piece: string): Promise<void> {
    setIsChoosingPiece(false);
    return printLabels(receipt, Number(piece));
  }

  return {
    actions,
    overlay: isChoosingPiece && (
      <PickerSheet
        title={t`Print one piece's label`}
        choices={pieceChoices}
        value={null}
        onSelect={printPiece}
        onDismiss={() => setIsChoosingPiece(false)}
      />
    ),
  };
}
