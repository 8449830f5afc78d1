import { splitWords } from '@courier/domain/cities/name-words';
import type { ColumnMapping } from '@courier/domain/tariffs/parsed-tariff-file';
import { SERVICES, type Service } from '@courier/domain/tariffs/tariff';
import { LIMITS } from '@courier/domain/validation/limits';

/** The Indonesian and English words by which a column title states each concept. */
const KEYWORDS = {
  city: /\b(kota|kab|kabupaten|kabkota|kotakab|city|regency)\b/,
  destination: /\b(tujuan|destinasi|destination|dest)\b|^(to|ke)$/,
  origin: /\b(asal|origin)\b|^(dari|from)( kota| city)?$/,
  province: /\b(provinsi|propinsi|prov|province)\b/,
  area: /\b(area|wilayah|daerah|region)\b/,
  code: /\b(kode|code|coding|id|pos|kodepos|postal|zip)\b/,
  service: /\b(layanan|servis|service|produk|product)\b/,
  price: /\b(harga|tarif|tariff|ongkir|ongkos|biaya|price|rate|cost|fee|rp|idr|per ?kg)\b/,
  charge: /\b(charge|tagihan|bayar)\b/,
  minimum: /\b(min|minimum|minimal|mincharge)\b/,
  weight: /\b(berat|weight|kg)\b/,
  eta: /\b(estimasi|eta|etadays|etd|sla|lead ?time|hari|days?|waktu|durasi|time|lama (pengiriman|kirim))\b/,
  scale: /\b(ribu|ribuan|rb|juta|jt|thousands?|millions?|000|x ?1000)\b/,
  regular: /\b(reg|reguler|regular|standar|standard)\b/,
  express: /\b(ekspress?|express?|exp|kilat|yes|ons)\b/,
};

type Concept = keyof typeof KEYWORDS;

export interface SheetColumn {
  index: number;
  title: string;
  /** The first value below the header. */
  sampleText: string;
}

interface DescribedColumn extends SheetColumn {
  concepts: ReadonlySet<Concept>;
}

function listConcepts(title: string): Set<Concept> {
  const phrase = splitWords(title.replace(/([a-z])([A-Z])/g, '$1 $2'))
    .join(' ')
    // A camel-case field name in one letter case, such as `DESTINATIONCITY`.
    .replace(/\B(city|perkg)\b/, ' $1');
  const concepts = Object.keys(KEYWORDS) as Concept[];
  return new Set(concepts.filter((concept) => KEYWORDS[concept].test(phrase)));
}

/** Finds the one service that `text` names, as in `Harga Ekspres` or `REG`. */
export function findService(text: string): Service | undefined {
  const phrase = splitWords(text).join(' ');
  const services = SERVICES.filter((service) => KEYWORDS[service].test(phrase));
  return services.length === 1 ? services[0] : undefined;
}

/** True for a title such as `Harga (ribuan)`, whose numbers are not whole rupiah. */
export function isScaledTitle(title: string): boolean {
  return listConcepts(title).has('scale');
}

const SUBTITLE_CONCEPTS: Concept[] = ['price', 'minimum', 'weight', 'eta', 'scale'];

/** True when `texts` name a value or a unit, as in `TARIF, ETD`, or name both services. */
export function hasSubtitles(texts: string[]): boolean {
  const concepts = new Set(texts.flatMap((text) => [...listConcepts(text)]));
  return (
    SUBTITLE_CONCEPTS.some((concept) => concepts.has(concept)) ||
    SERVICES.every((service) => concepts.has(service))
  );
}

const HEADER_CONCEPTS: Concept[] = ['price', 'service', 'minimum', 'eta', 'regular', 'express'];

/** Counts the recognized titles of a row. It is 0 unless they name a destination and a tariff field. */
export function scoreHeader(titles: string[]): number {
  const recognized = titles
    .slice(0, LIMITS.importColumnCount)
    .map(listConcepts)
    .filter((concepts) => concepts.size > 0);
  const hasAny = (expected: Concept[]): boolean =>
    recognized.some((concepts) => expected.some((concept) => concepts.has(concept)));
  const isHeader =
    recognized.length > 1 && hasAny(['city', 'destination', 'area']) && hasAny(HEADER_CONCEPTS);
  return isHeader ? recognized.length : 0;
}

type ValueKind = 'price' | 'minCharge' | 'minWeight' | 'eta';

function getValueKind({ concepts }: DescribedColumn): ValueKind | undefined {
  const isMoney = concepts.has('price') || concepts.has('charge');
  if (concepts.has('minimum'))
    return concepts.has('weight') && !isMoney ? 'minWeight' : 'minCharge';
  if (concepts.has('price')) return 'price';
  if (concepts.has('eta')) return 'eta';
  return concepts.has('regular') || concepts.has('express') ? 'price' : undefined;
}

/** Several candidates, such as `Harga Modal` and `Harga Jual`, are for the user to choose from. */
function getSoleIndex(columns: DescribedColumn[]): number | undefined {
  return columns.length === 1 ? columns[0]?.index : undefined;
}

function detectValueColumns(columns: DescribedColumn[]): ColumnMapping {
  const listColumns = (kind: ValueKind, service?: Service): DescribedColumn[] =>
    columns.filter(
      (column) =>
        getValueKind(column) === kind &&
        SERVICES.find((candidate) => column.concepts.has(candidate)) === service,
    );
  const listWithFallback = (kind: ValueKind, service: Service): DescribedColumn[] => {
    const serviceColumns = listColumns(kind, service);
    return serviceColumns.length > 0 ? serviceColumns : listColumns(kind);
  };

  const prices = listWithFallback('price', 'regular');
  const expressPrices = listColumns('price', 'express');
  const isPriceAmbiguous = prices.length > 1 || expressPrices.length > 1;
  return {
    price: isPriceAmbiguous ? undefined : prices[0]?.index,
    minCharge: getSoleIndex(listWithFallback('minCharge', 'regular')),
    eta: getSoleIndex(listWithFallback('eta', 'regular')),
    minWeight: getSoleIndex(listColumns('minWeight')),
    ...(expressPrices.length > 0 && {
      expressPrice: isPriceAmbiguous ? undefined : expressPrices[0]?.index,
      expressMinCharge: getSoleIndex(listWithFallback('minCharge', 'express')),
      expressEta: getSoleIndex(
        prices.length > 0 ? listColumns('eta', 'express') : listWithFallback('eta', 'express'),
      ),
    }),
  };
}

/** Assigns a role to each column whose title or first value states one. */
export function detectColumns(sheetColumns: SheetColumn[]): ColumnMapping {
  const unassigned = new Set(
    sheetColumns
      .map((column) => ({ ...column, concepts: listConcepts(column.title) }))
      .filter(({ concepts }) => !concepts.has('code')),
  );
  const takeColumn = (isMatch: (column: DescribedColumn) => boolean): number | undefined => {
    const column = [...unassigned].find(
      (candidate) => !getValueKind(candidate) && isMatch(candidate),
    );
    if (column) unassigned.delete(column);
    return column?.index;
  };
  const takeTitled = (...expected: Concept[]): number | undefined =>
    takeColumn(({ concepts }) => expected.every((concept) => concepts.has(concept)));

  // The order matters: `Kota Asal` and `Provinsi Tujuan` must be taken before the city is chosen.
  const origin = takeTitled('origin', 'city') ?? takeTitled('origin');
  const cityType = takeColumn(({ sampleText }) => /^(kota|kab\.?|kabupaten)$/i.test(sampleText));
  const province = takeTitled('province', 'destination') ?? takeTitled('province');
  const city =
    takeTitled('city', 'destination') ??
    takeTitled('city') ??
    takeTitled('destination') ??
    takeTitled('area');
  const service =
    takeColumn(({ sampleText }) => /^(reg|regul[ae]r|ekspres|express)$/i.test(sampleText)) ??
    takeTitled('service');
  const mapping = {
    origin,
    cityType,
    province: province ?? takeTitled('area'),
    city,
    service,
    ...detectValueColumns([...unassigned]),
  };
  return Object.fromEntries(Object.entries(mapping).filter(([, index]) => index !== undefined));
}
