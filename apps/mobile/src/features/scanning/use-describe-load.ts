import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '../../i18n/formatters-context';

/** Returns a function that gives a text such as "2 pieces · 9 kg". */
export function useDescribeLoad(): (pieceCount: number, weightKg: number) => string {
  const { t } = useLingui();
  const { formatWeight } = useFormatters();
  return (pieceCount, weightKg) =>
    [t`${plural(pieceCount, { one: '# piece', other: '# pieces' })}`, formatWeight(weightKg)].join(
      ' · ',
    );
}
