import type { HandCount } from '@courier/client/scanning/scan';
import { listPieceNumbers } from '@courier/domain/manifests/piece-count';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { Button } from '../../ui/button';
import { Chip, ChipRow } from '../../ui/chip';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

interface PieceCountSheetProps {
  receipt: Receipt;
  /** The pieces that are already counted. */
  identifiedPieces?: number[];
  onConfirm: (handCount: HandCount) => Promise<void>;
  onDismiss: () => void;
}

/** Counts the pieces of a receipt by hand, where their QR codes cannot be scanned or the count is wrong. */
export function PieceCountSheet({
  receipt,
  identifiedPieces = [],
  onConfirm,
  onDismiss,
}: PieceCountSheetProps): ReactNode {
  const { t } = useLingui();
  const [absentPieces, setAbsentPieces] = useState<number[]>([]);
  const expectedCount = receipt.pieces;
  const allPieces = listPieceNumbers(expectedCount);
  const presentPieces = allPieces.filter((piece) => !absentPieces.includes(piece));
  const removedPieces = identifiedPieces.filter((piece) => absentPieces.includes(piece));
  const countedCount = presentPieces.length;
  const formatPiece = (piece: number): string => `${piece}/${expectedCount}`;
  const pieceList = identifiedPieces.map(formatPiece).join(', ');

  function togglePiece(piece: number): void {
    setAbsentPieces(
      absentPieces.includes(piece)
        ? absentPieces.filter((other) => other !== piece)
        : [...absentPieces, piece],
    );
  }

  return (
    <Sheet title={t`Count pieces`} onDismiss={onDismiss}>
      <Text variant="rowTitle">{[receipt.number, receipt.recipientName].join(' · ')}</Text>
      {identifiedPieces.length > 0 && (
        <Text tone="success">{t`Labels already counted: ${pieceList}`}</Text>
      )}
      <Text variant="detail">{t`Each label shows its piece number. Untick the pieces that are not here.`}</Text>
      <ChipRow>
        {allPieces.map((piece) => (
          <Chip
            key={piece}
            label={formatPiece(piece)}
            isSelected={presentPieces.includes(piece)}
            onPress={() => togglePiece(piece)}
          />
        ))}
      </ChipRow>
      <Button
        label={t`Count ${countedCount} of ${expectedCount} pieces`}
        icon="check"
        isDisabled={countedCount === 0}
        onPress={() => onConfirm({ pieces: presentPieces, removedPieces })}
      />
    </Sheet>
  );
}
