import { createContext } from 'react';
import type { View } from 'react-native';

export interface RegisteredField {
  name: string;
  view: View;
  scrollIntoView: () => void;
  /** Absent on a field that takes no keyboard input. */
  focus?: () => void;
}

/** The mounted fields of one form. */
export type FieldRegistry = Set<RegisteredField>;

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

interface MeasuredField {
  field: RegisteredField;
  left: number;
  top: number;
}

function measureField(field: RegisteredField): Promise<MeasuredField> {
  return new Promise((resolve) => {
    field.view.measureInWindow((left, top) => resolve({ field, left, top: Math.round(top) }));
  });
}

/** Sorts by position, because a conditional field mounts later than the fields beneath it. */
export async function listFieldsInReadingOrder(
  registry: FieldRegistry,
): Promise<RegisteredField[]> {
  const measuredFields = await Promise.all([...registry].map(measureField));
  return measuredFields
    .sort((first, second) => first.top - second.top || first.left - second.left)
    .map(({ field }) => field);
}
