import type { Branch } from '@courier/domain/branches/branch';
import type { Payout } from '@courier/domain/cash/payout';
import { formatRupiah } from '@courier/domain/money/format-rupiah';
import type { Language } from '@courier/domain/users/user';
import { createRow, createText, RULE, type PrintDocument } from '../layout/blocks';
import { formatPrintedTime, layOutSignatureLine, layOutTitle } from '../layout/sections';

const ENGLISH = {
  title: 'COD STATEMENT',
  paidTo: 'Paid to',
  paidBy: 'Paid by',
  methods: { cash: 'Cash', transfer: 'Transfer' },
  receipts: 'Receipts',
  total: 'Total',
  receivedBy: 'Received by',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    title: 'PENCAIRAN COD',
    paidTo: 'Kepada',
    paidBy: 'Cara bayar',
    methods: { cash: 'Tunai', transfer: 'Transfer' },
    receipts: 'Jumlah resi',
    total: 'Total',
    receivedBy: 'Diterima oleh',
  },
};

export function layOutPayoutStatement(
  payout: Payout,
  branch: Branch,
  language: Language,
): PrintDocument {
  const text = TEXT[language];
  return {
    language,
    blocks: [
      ...layOutTitle(
        text.title,
        branch.name,
        formatPrintedTime(payout.paidAt, branch.timeZone, language),
      ),
      RULE,
      createText(`${text.paidTo}: ${payout.senderName}`, { isBold: true }),
      createText(payout.senderPhone),
      createText(`${text.paidBy}: ${text.methods[payout.method]}`),
      ...(payout.note ? [createText(payout.note)] : []),
      RULE,
      ...payout.lines.flatMap(({ number, recipientName, amount }) => [
        createRow(number, formatRupiah(amount, language), { isBold: true }),
        createText(recipientName),
      ]),
      RULE,
      createRow(text.receipts, String(payout.lines.length)),
      createRow(text.total, formatRupiah(payout.amount, language), { isBold: true }),
      ...(payout.method === 'cash' ? layOutSignatureLine(text.receivedBy) : []),
    ],
  };
}
