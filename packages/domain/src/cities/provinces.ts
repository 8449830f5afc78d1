import { splitWords } from './name-words';

export interface Province {
  name: string;
  islandGroup: string;
}

/** Each province's official name with its other spellings, by island group. */
const PROVINCE_ALIASES: Record<string, Record<string, string[]>> = {
  Sumatera: {
    Aceh: ['NAD', 'Aceh Darussalam', 'Nanggroe Aceh Darussalam'],
    'Sumatera Utara': ['Sumut', 'Sumatra Utara'],
    'Sumatera Barat': ['Sumbar', 'Sumatra Barat'],
    'Sumatera Selatan': ['Sumsel', 'Sumatra Selatan'],
    Riau: [],
    Jambi: [],
    Bengkulu: [],
    Lampung: [],
    'Kepulauan Bangka Belitung': ['Babel', 'Bangka Belitung', 'Kep. Bangka Belitung'],
    'Kepulauan Riau': ['Kepri', 'Kep. Riau'],
  },
  Jawa: {
    'Daerah Khusus Ibukota Jakarta': ['DKI', 'DKI Jakarta', 'Jakarta'],
    'Daerah Istimewa Yogyakarta': ['DIY', 'DI Yogyakarta', 'Yogyakarta'],
    'Jawa Barat': ['Jabar'],
    'Jawa Tengah': ['Jateng'],
    'Jawa Timur': ['Jatim'],
    Banten: [],
  },
  'Nusa Tenggara': {
    Bali: [],
    'Nusa Tenggara Barat': ['NTB'],
    'Nusa Tenggara Timur': ['NTT'],
  },
  Kalimantan: {
    'Kalimantan Barat': ['Kalbar'],
    'Kalimantan Tengah': ['Kalteng'],
    'Kalimantan Selatan': ['Kalsel'],
    'Kalimantan Timur': ['Kaltim'],
    'Kalimantan Utara': ['Kaltara'],
  },
  Sulawesi: {
    'Sulawesi Utara': ['Sulut'],
    'Sulawesi Tengah': ['Sulteng'],
    'Sulawesi Selatan': ['Sulsel'],
    'Sulawesi Tenggara': ['Sultra'],
    'Sulawesi Barat': ['Sulbar'],
    Gorontalo: [],
  },
  Maluku: { Maluku: [], 'Maluku Utara': ['Malut'] },
  Papua: {
    Papua: [],
    'Papua Barat': [],
    'Papua Barat Daya': [],
    'Papua Pegunungan': [],
    'Papua Selatan': [],
    'Papua Tengah': [],
  },
};

const getProvinceKey = (text: string): string =>
  splitWords(text)
    .join('')
    .replace(/^pro[vp](insi)?/, '');

const PROVINCES_BY_KEY: ReadonlyMap<string, Province> = new Map(
  Object.entries(PROVINCE_ALIASES).flatMap(([islandGroup, provinces]) =>
    Object.entries(provinces).flatMap(([name, aliases]) =>
      [name, ...aliases].map((alias) => [getProvinceKey(alias), { name, islandGroup }] as const),
    ),
  ),
);

/** Finds the province that `text` names in full or by a common abbreviation, such as `Jabar`. */
export function findProvince(text: string): Province | undefined {
  return PROVINCES_BY_KEY.get(getProvinceKey(text));
}
