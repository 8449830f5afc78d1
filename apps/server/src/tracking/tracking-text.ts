import { LOCALES, type Language } from '@courier/domain/users/user';
import { createDateFormats } from './date-formats';
import type { TrackingStatus } from './read-tracking';

const ENGLISH = {
  formats: createDateFormats(LOCALES.en),
  languageName: 'English',
  title: 'Track a parcel',
  searchTitle: 'Where is my parcel?',
  searchAgainTitle: 'Track another parcel',
  numberLabel: 'Receipt number',
  numberHint: 'It starts with WB and is printed on your receipt.',
  submit: 'Track',
  origin: 'From',
  destination: 'To',
  expectedDate: 'Expected',
  receivedBy: 'Received by',
  proofTitle: 'Proof of delivery',
  proofPhoto: 'Delivery photo',
  proofHint:
    "To see who received it, scan the QR code on the sender's receipt or ask the sender for the link.",
  timelineTitle: 'History',
  problems: {
    mistyped: 'This number looks mistyped. Compare it with your receipt.',
    unrecognized: 'A receipt number is WB, 3 letters and 9 digits.',
    not_found: 'No parcel has this number yet. A new receipt can take a few hours to appear.',
    rate_limited: 'Too many searches. Try again in a minute.',
    unavailable: 'Tracking is unavailable right now. Try again in a few minutes.',
  },
  statuses: {
    created: 'Receipt created',
    picked_up: 'Picked up',
    at_origin: 'At the origin branch',
    in_manifest: 'Ready to depart',
    in_transit: 'In transit',
    at_destination: 'At the destination branch',
    out_for_delivery: 'Out for delivery',
    delivered: 'Delivered',
    failed_attempt: 'Delivery attempt failed',
    returned: 'Returned to sender',
    cancelled: 'Cancelled',
    lost: 'Reported lost',
    handed_back: 'Handed back to the sender',
  } satisfies Record<TrackingStatus, string>,
};

export type TrackingText = typeof ENGLISH;
export type TrackingProblem = keyof TrackingText['problems'];

const INDONESIAN: TrackingText = {
  formats: createDateFormats(LOCALES.id),
  languageName: 'Indonesia',
  title: 'Cek resi',
  searchTitle: 'Di mana paket saya?',
  searchAgainTitle: 'Cek resi lain',
  numberLabel: 'Nomor resi',
  numberHint: 'Diawali WB dan tercetak pada resi Anda.',
  submit: 'Lacak',
  origin: 'Dari',
  destination: 'Ke',
  expectedDate: 'Perkiraan tiba',
  receivedBy: 'Diterima oleh',
  proofTitle: 'Bukti penerimaan',
  proofPhoto: 'Foto bukti',
  proofHint:
    'Untuk melihat siapa yang menerima, pindai kode QR pada resi pengirim atau minta tautannya kepada pengirim.',
  timelineTitle: 'Riwayat',
  problems: {
    mistyped: 'Nomor ini sepertinya salah ketik. Cocokkan dengan resi Anda.',
    unrecognized: 'Nomor resi terdiri dari WB, 3 huruf, dan 9 angka.',
    not_found: 'Belum ada paket dengan nomor ini. Resi baru bisa perlu beberapa jam untuk muncul.',
    rate_limited: 'Terlalu banyak pencarian. Coba lagi dalam satu menit.',
    unavailable: 'Cek resi sedang tidak tersedia. Coba beberapa menit lagi.',
  },
  statuses: {
    created: 'Resi dibuat',
    picked_up: 'Sudah dijemput',
    at_origin: 'Di cabang asal',
    in_manifest: 'Siap diberangkatkan',
    in_transit: 'Dalam perjalanan',
    at_destination: 'Tiba di cabang tujuan',
    out_for_delivery: 'Sedang diantar',
    delivered: 'Terkirim',
    failed_attempt: 'Gagal antar',
    returned: 'Retur ke pengirim',
    cancelled: 'Dibatalkan',
    lost: 'Dilaporkan hilang',
    handed_back: 'Diserahkan kembali ke pengirim',
  },
};

export const TRACKING_TEXT: Record<Language, TrackingText> = { en: ENGLISH, id: INDONESIAN };
