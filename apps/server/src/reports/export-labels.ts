import type { EntryKind, EntryMethod, LedgerEntry } from '@courier/domain/cash/ledger-entry';
import type { ShippingPayment } from '@courier/domain/receipts/receipt';
import type { Service } from '@courier/domain/tariffs/tariff';
import type { Language } from '@courier/domain/users/user';

type LabelledValue =
  Service | ShippingPayment | EntryMethod | EntryKind | NonNullable<LedgerEntry['purpose']>;

export const EXPORT_LABELS: Record<LabelledValue, Record<Language, string>> = {
  regular: { en: 'Regular', id: 'Reguler' },
  express: { en: 'Express', id: 'Ekspres' },
  cash: { en: 'Cash', id: 'Tunai' },
  transfer: { en: 'Transfer', id: 'Transfer' },
  qris: { en: 'QRIS', id: 'QRIS' },
  recipient: { en: 'Recipient pays', id: 'Dibayar penerima' },
  waived: { en: 'Written off', id: 'Dihapusbukukan' },
  payment: { en: 'Payment', id: 'Pembayaran' },
  refund: { en: 'Refund', id: 'Pengembalian uang' },
  correction: { en: 'Correction', id: 'Koreksi' },
  reversal: { en: 'Reversal', id: 'Pembalikan' },
  handover_out: { en: 'Handed over', id: 'Disetor' },
  handover_in: { en: 'Handover received', id: 'Setoran diterima' },
  shortage: { en: 'Shortage', id: 'Kekurangan' },
  repayment: { en: 'Repaid shortage', id: 'Pelunasan kekurangan' },
  deposit: { en: 'Bank deposit', id: 'Setoran bank' },
  payout: { en: 'COD paid out', id: 'COD dicairkan' },
  origin_shipping: { en: 'Shipping, from the sender', id: 'Ongkir dari pengirim' },
  door_shipping: { en: 'Shipping, from the recipient', id: 'Ongkir dari penerima' },
  cod: { en: 'COD', id: 'COD' },
};
