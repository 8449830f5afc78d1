import type { Branch } from '@courier/domain/branches/branch';
import type { Handover } from '@courier/domain/cash/handover';
import { formatRupiah } from '@courier/domain/money/format-rupiah';
import type { Language } from '@courier/domain/users/user';
import { createRow, RULE, type PrintDocument } from '../layout/blocks';
import { formatPrintedTime, layOutSignatureLine, layOutTitle } from '../layout/sections';

const ENGLISH = {
  title: 'CASH HANDOVER',
  declared: 'Declared',
  counted: 'Counted',
  notCounted: 'Not yet',
  difference: 'Difference',
  handedOverBy: 'Handed over by',
  countedBy: 'Counted by',
};

const TEXT: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  id: {
    title: 'BUKTI SETORAN',
    declared: 'Dilaporkan',
    counted: 'Dihitung',
    notCounted: 'Belum',
    difference: 'Selisih',
    handedOverBy: 'Disetor oleh',
    countedBy: 'Dihitung oleh',
  },
};

export function layOutCashSlip(
  handover: Handover,
  branch: Branch,
  language: Language,
): PrintDocument {
  const text = TEXT[language];
  const { declaredAmount, countedAmount } = handover;
  const time = formatPrintedTime(
    handover.closedAt ?? handover.declaredAt,
    branch.timeZone,
    language,
  );
  const countRows =
    countedAmount === null
      ? [createRow(text.counted, text.notCounted)]
      : [
          createRow(text.counted, formatRupiah(countedAmount, language), { isBold: true }),
          createRow(text.difference, formatRupiah(countedAmount - declaredAmount, language)),
        ];
  return {
    language,
    blocks: [
      ...layOutTitle(text.title, branch.name, time),
      RULE,
      createRow(text.declared, formatRupiah(declaredAmount, language)),
      ...countRows,
      RULE,
      ...layOutSignatureLine(text.handedOverBy, handover.fromUserName),
      ...layOutSignatureLine(text.countedBy, handover.countedByName ?? undefined),
    ],
  };
}
