import { choosePriceList } from './tariff-actions';

async function uploadPriceList(phone) {
  await choosePriceList(phone, ['Kota;Harga', 'BEKASI;6.000', 'Palu;12']);
  await phone.getButton('Ubah kolom').waitFor();
}

/**
 * Every route, under a role that uses it. `heading` appears once it has loaded, `id` names the
 * record for `[id]`, and `getQuery` adds parameters. A route with `prepare` stays open beneath the
 * routes that follow it.
 */
export const ROUTE_VISITS = {
  courier: [
    { route: '/', heading: 'Antaran berikutnya' },
    { route: '/more', heading: 'Lainnya' },
    { route: '/pickups', heading: 'Jemputan' },
    { route: '/pickups/[id]', heading: 'Resi (0)', id: 'pickup' },
    { route: '/pickups/[id]/scan', heading: 'Pindai resi', id: 'pickup' },
    { route: '/delivery', heading: 'Perlu diantar' },
    {
      route: '/delivery/outcome',
      heading: 'Siapa yang menerima?',
      getQuery: ({ heldReceipt }) => ({ kind: 'delivered', receiptIds: heldReceipt.id }),
    },
    { route: '/receipts/[id]', heading: 'Biaya', id: 'heldReceipt' },
    { route: '/scan', heading: 'Pindai' },
    { route: '/scan/take-out', heading: 'Bawa paket antaran' },
    { route: '/scan/waiting', heading: 'Pindaian tertunda' },
    { route: '/sync-log', heading: 'Log sinkronisasi' },
    { route: '/sync-log/[id]/conflict', heading: 'Tidak ada lagi yang perlu ditinjau' },
    { route: '/sync-log/[id]/correct', heading: 'Tidak ada lagi yang perlu ditinjau' },
    { route: '/printer', heading: 'Lebar kertas' },
    { route: '/change-password', heading: 'Ganti kata sandi' },
    { route: '/sign-in-again', heading: 'Masuk lagi' },
    { route: '/+not-found', heading: 'Halaman ini tidak ada' },
  ],
  agent: [
    { route: '/receipts', heading: 'Resi' },
    { route: '/manifests', heading: 'Manifes' },
    { route: '/manifests/new', heading: 'Manifes baru' },
    { route: '/manifests/[id]', heading: /^MFBDO/, id: 'openManifest' },
    { route: '/manifests/[id]/load', heading: 'Tambah paket', id: 'openManifest' },
    { route: '/manifests/[id]/arrival', heading: 'Kiriman dari Jakarta', id: 'incomingManifest' },
    { route: '/receipts/new', heading: 'Pembayaran' },
    { route: '/receipts/[id]/edit', heading: 'Pembayaran', id: 'newReceipt' },
    { route: '/pickups/new', heading: 'Minta jemputan' },
    { route: '/pickups/[id]/edit', heading: 'Ubah jemputan', id: 'pickup' },
    { route: '/scan/receive', heading: 'Terima paket' },
    { route: '/scan/arrival', heading: 'Pindai paket tiba' },
    { route: '/attention', heading: 'Perlu perhatian' },
    {
      route: '/status-check',
      heading: 'Riwayat status',
      getQuery: ({ heldReceipt }) => ({ number: heldReceipt.number }),
    },
  ],
  supervisor: [
    { route: '/cash', heading: 'Kas' },
    { route: '/cash/day', heading: 'Tunai masuk dan keluar' },
    { route: '/cash/day-detail', heading: 'Ongkir tunai' },
    { route: '/cash/deposit', heading: 'Setoran bank' },
    { route: '/cash/repayment', heading: 'Pelunasan kekurangan' },
    { route: '/cash/correction', heading: 'Koreksi' },
    { route: '/cash/differences', heading: 'Pembayaran perlu dicek' },
    { route: '/cash/receipts/[id]', heading: 'Dibayar pengirim', id: 'newReceipt' },
    { route: '/cash/handovers', heading: 'Riwayat setoran' },
    { route: '/cash/handovers/[id]', heading: 'Setoran', id: 'handover' },
    { route: '/cash/payouts', heading: 'Pencairan COD' },
    {
      route: '/cash/payouts/new',
      heading: /^CV Sumber Rejeki/,
      getQuery: ({ owedReceipt }) => ({ senderPhone: owedReceipt.senderPhone }),
    },
    { route: '/cash/payouts/[id]', heading: 'COD dicairkan', id: 'payout' },
    { route: '/reports', heading: 'Keberhasilan antaran' },
    { route: '/reports/export', heading: 'Ekspor ke Excel' },
    { route: '/coverage', heading: 'Wilayah antar' },
    { route: '/users', heading: 'Pengguna' },
    { route: '/users/new', heading: 'Pengguna baru' },
    { route: '/users/[id]', heading: 'Akun', id: 'user' },
    { route: '/tariffs', heading: 'Tarif' },
    { route: '/tariffs/edit', heading: 'Tarif baru' },
    {
      route: '/tariffs/price-check',
      heading: 'Cek ongkir',
      getQuery: () => ({ city: 'Kota Medan' }),
    },
    { route: '/tariffs/import', heading: 'Yang akan berubah', prepare: uploadPriceList },
    { route: '/tariffs/import/columns', heading: 'Ubah kolom' },
    {
      route: '/tariffs/import/review',
      heading: 'Kota atau Kabupaten?',
      getQuery: () => ({ list: 'ambiguousCities' }),
    },
  ],
};
