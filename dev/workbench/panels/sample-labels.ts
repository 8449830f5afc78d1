import type { LiveQuery } from '@courier/client/database/database';
import { selectRecords } from '@courier/client/records/read-records';
import { listPieceNumbers } from '@courier/domain/manifests/piece-count';
import { formatLabelCode } from '@courier/domain/numbers/label-code';
import type { Receipt } from '@courier/domain/receipts/receipt';
import { RECEIPT_STATUSES } from '@courier/domain/status/status-event';

const MAX_RECEIPTS_PER_STATUS = 40;

export interface LabelGroup {
  title: string;
  labels: { code: string; description: string }[];
}

function listPieceLabels({
  number,
  pieces,
  recipientName,
  destinationCity,
}: Receipt): LabelGroup['labels'] {
  return listPieceNumbers(pieces).map((piece) => ({
    code: formatLabelCode(number, piece),
    description: `${number} ${piece}/${pieces} · ${recipientName} · ${destinationCity}`,
  }));
}

/** Selects the labels of the phone's latest receipts by status, and the codes of its active manifests. */
export const LABEL_GROUPS: Pick<LiveQuery<LabelGroup[]>, 'run'> = {
  async run(reader) {
    const manifests = await selectRecords(reader, 'manifest', 'where closedAt is null');
    const groups = [
      {
        title: 'manifests',
        labels: manifests.map(({ code, status }) => ({ code, description: `${code} · ${status}` })),
      },
    ];
    for (const status of RECEIPT_STATUSES) {
      const receipts = await selectRecords(
        reader,
        'receipt',
        'where status = ? order by sortKey desc limit ?',
        [status, MAX_RECEIPTS_PER_STATUS],
      );
      groups.push({
        title: status.replaceAll('_', ' '),
        labels: receipts.flatMap(listPieceLabels),
      });
    }
    return groups.filter(({ labels }) => labels.length > 0);
  },
};
