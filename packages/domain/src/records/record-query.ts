import type { RecordMap, RecordType } from './record-types';

/** The fields besides `id` by which a command may read records. Both databases index each one. */
export const LOOKUP_FIELDS = {
  branch: [],
  user: ['branchId'],
  coverage: [],
  tariff: ['destinationCity', 'originBranchId'],
  pickup: [],
  manifest: ['code'],
  receipt: ['number'],
  manifestItem: ['manifestId', 'receiptId'],
  photo: ['receiptId'],
  handover: [],
  payout: [],
  cashBalance: [],
  ledgerEntry: ['receiptId'],
  closing: [],
} as const satisfies { [Type in RecordType]: readonly (keyof RecordMap[Type])[] };

export type LookupField<Type extends RecordType> = (typeof LOOKUP_FIELDS)[Type][number];

/** Selects every record of `type` whose `field` equals `value`. */
export interface RecordQuery {
  type: RecordType;
  field: 'id' | LookupField<RecordType>;
  value: string;
}

export function queryById(type: RecordType, id: string): RecordQuery {
  return { type, field: 'id', value: id };
}

/** Returns a query for each id that is present. */
export function queryByIds(type: RecordType, ids: (string | null | undefined)[]): RecordQuery[] {
  return ids.flatMap((id) => (id ? [queryById(type, id)] : []));
}

export function queryByField<Type extends RecordType>(
  type: Type,
  field: LookupField<Type>,
  value: string,
): RecordQuery {
  return { type, field, value };
}

/** Returns the values that `queries` ask of `type`, by field. */
export function groupQueryValues(
  queries: readonly RecordQuery[],
  type: RecordType,
): Map<string, string[]> {
  const valuesByField = new Map<string, string[]>();
  for (const query of queries) {
    if (query.type !== type) continue;
    const values = valuesByField.get(query.field) ?? [];
    values.push(query.value);
    valuesByField.set(query.field, values);
  }
  return valuesByField;
}
