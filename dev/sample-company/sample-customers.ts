import type { BranchCode } from './sample-accounts';

export interface Customer {
  name: string;
  phone: string;
  address: string;
  city: string;
  postalCode: string;
}

type CustomerRow = [name: string, address: string, postalCode: string, city: string];

const JAKARTA = 'Kota Administrasi Jakarta';
const BANDUNG = 'Kota Bandung';
const SURABAYA = 'Kota Surabaya';

const CUSTOMER_ROWS: Record<BranchCode, CustomerRow[]> = {
  JKT: [
    ['Budi Santoso', 'Jl. Kebon Sirih No. 48, Gambir', '10110', `${JAKARTA} Pusat`],
    ['Dewi Lestari', 'Jl. Tebet Barat Dalam IV No. 9', '12810', `${JAKARTA} Selatan`],
    ['Toko Berkah Busana', 'Pasar Tanah Abang Blok B Lt. 3', '10250', `${JAKARTA} Pusat`],
    ['Rudi Hartono', 'Jl. Tanjung Duren Raya No. 71', '11470', `${JAKARTA} Barat`],
    ['Maya Anggraini', 'Jl. Pemuda No. 23, Rawamangun', '13220', `${JAKARTA} Timur`],
    ['Hendra Gunawan', 'Jl. Kelapa Nias Blok QB No. 5', '14240', `${JAKARTA} Utara`],
    ['PT Cahaya Medika', 'Jl. Fatmawati No. 15, Cilandak', '12430', `${JAKARTA} Selatan`],
    ['Nur Aisyah', 'Jl. Condet Raya No. 8, RT 05/RW 03', '13530', `${JAKARTA} Timur`],
    ['Yohanes Simanjuntak', 'Jl. Percetakan Negara II No. 17', '10560', `${JAKARTA} Pusat`],
    ['Lina Marlina', 'Jl. Kebon Jeruk Baru No. 30', '11530', `${JAKARTA} Barat`],
    ['Fajar Ramadhan', 'Jl. Bangka XI No. 4, Mampang', '12720', `${JAKARTA} Selatan`],
  ],
  BDO: [
    ['Siti Rahayu', 'Jl. Dago No. 112, RT 03/RW 05, Coblong', '40135', BANDUNG],
    ['Toko Maju Jaya', 'Jl. Dipatiukur No. 40, Coblong', '40132', BANDUNG],
    ['Agus Pratama', 'Jl. Tubagus Ismail V No. 7', '40134', BANDUNG],
    ['Neng Rina', 'Jl. Buah Batu No. 201, Lengkong', '40264', BANDUNG],
    ['Sepatu Langkah Kita', 'Jl. Cibaduyut Raya No. 88', '40236', BANDUNG],
    ['Cecep Hidayat', 'Jl. Purwakarta No. 56, Antapani', '40291', BANDUNG],
    ['Intan Permata', 'Jl. Sukajadi No. 149, Sukajadi', '40162', BANDUNG],
    ['Dadang Supriatna', 'Gg. Pagarsih Barat No. 12, RT 02/RW 07', '40231', BANDUNG],
    ['Kopi Bukit Utara', 'Jl. Ciumbuleuit No. 95, Cidadap', '40141', BANDUNG],
    ['Wulan Sari', 'Komplek Margahayu Raya Blok G No. 21', '40286', BANDUNG],
    ['Rizky Firmansyah', 'Jl. Cihapit No. 33, Bandung Wetan', '40114', BANDUNG],
  ],
  SUB: [
    ['CV Sinar Abadi', 'Jl. Rungkut Industri III No. 18', '60293', SURABAYA],
    ['Eko Prasetyo', 'Jl. Dharmawangsa No. 62, Gubeng', '60286', SURABAYA],
    ['Sri Wahyuni', 'Jl. Ketintang Baru IV No. 11', '60231', SURABAYA],
    ['Dapur Bu Yanti', 'Jl. Genteng Besar No. 27, Genteng', '60275', SURABAYA],
    ['Arif Rahman', 'Jl. Manukan Tama No. 90, Tandes', '60185', SURABAYA],
    ['Melati Kusuma', 'Jl. Mulyosari Tengah VI No. 3', '60113', SURABAYA],
    ['Bengkel Karya Motor', 'Jl. Kedungdoro No. 134, Sawahan', '60251', SURABAYA],
    ['Joko Susilo', 'Jl. Wiyung Indah No. 45, RT 01/RW 04', '60228', SURABAYA],
    ['Fitri Amalia', 'Jl. Ngagel Jaya Selatan No. 76', '60283', SURABAYA],
    ['Teguh Santosa', 'Jl. Perak Barat No. 109, Krembangan', '60177', SURABAYA],
    ['Linda Wijaya', 'Jl. Darmo Permai II No. 14', '60187', SURABAYA],
  ],
  DPS: [],
};

/** Returns the item at `index`, wrapping around the end of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  const item = items[index % items.length];
  if (item === undefined) throw new Error('items is empty.');
  return item;
}

export function getCustomer(branchCode: BranchCode, index: number): Customer {
  const [name, address, postalCode, city] = getCyclicItem(CUSTOMER_ROWS[branchCode], index);
  return { name, phone: `0812000${postalCode}`, address, city, postalCode };
}
