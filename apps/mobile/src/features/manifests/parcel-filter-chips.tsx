import type { ParcelCounts, ParcelFilter } from '@courier/client/manifests/manifest-parcels';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useFormatters } from '../../i18n/formatters-context';
import { ChoiceGroup } from '../../ui/choice-group';

const FILTER_LABELS: Record<ParcelFilter, MessageDescriptor> = {
  all: msg`All`,
  unscanned: msg`Not scanned`,
  scanned: msg`Scanned`,
  missing: msg`Missing`,
  undelivered: msg`Not delivered`,
  short: msg({ message: 'Short', context: 'short of pieces' }),
};

interface ParcelFilterChipsProps {
  filters: readonly ParcelFilter[];
  counts: ParcelCounts;
  value: ParcelFilter;
  onChange: (filter: ParcelFilter) => void;
}

export function ParcelFilterChips({
  filters,
  counts,
  ...groupProps
}: ParcelFilterChipsProps): ReactNode {
  const { t } = useLingui();
  const { formatNumber } = useFormatters();
  if (filters.length < 2) return null;
  const choices = filters.map((filter) => ({
    value: filter,
    label: `${t(FILTER_LABELS[filter])} ${formatNumber(counts[filter] ?? 0)}`,
  }));
  return <ChoiceGroup label={t`Parcels`} layout="chips" choices={choices} {...groupProps} />;
}
