import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormatters } from '../../i18n/formatters-context';
import { joinDetails } from '../../i18n/join-details';

interface Terms {
  pricePerKg: number;
  minCharge: number | null;
  etaDays: number | null;
}

interface TariffText {
  formatRate: (terms: Terms) => string;
  /** The minimum charge and the delivery time, each only when the tariff has one. */
  formatConditions: (terms: Terms) => string;
}

export function useTariffText(): TariffText {
  const { t } = useLingui();
  const { formatMoney } = useFormatters();
  return {
    formatRate: ({ pricePerKg }) => `${formatMoney(pricePerKg)}/kg`,
    formatConditions: ({ minCharge, etaDays }) => {
      const amount = formatMoney(minCharge ?? 0);
      return joinDetails(
        etaDays ? t`${plural(etaDays, { one: '# day', other: '# days' })}` : null,
        minCharge ? t`min. ${amount}` : null,
      );
    },
  };
}
