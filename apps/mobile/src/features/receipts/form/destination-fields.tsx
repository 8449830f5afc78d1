import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { CityField } from '../../../ui/form/city-field';
import { TextField } from '../../../ui/form/text-field';
import { NoBranchBanner } from '../no-branch-banner';
import { useFormPricing } from './pricing-context';

export function DestinationFields(): ReactNode {
  const { t } = useLingui();
  const { tariffs, coveredCities } = useFormPricing();
  const city = useFormikContext<ReceiptFormValues>().values.destinationCity;
  const citiesWithTariff = tariffs.map(({ destinationCity }) => destinationCity);
  const lacksBranch = citiesWithTariff.includes(city) && !coveredCities.includes(city);
  return (
    <>
      <CityField
        name="destinationCity"
        label={t`Destination city`}
        preferredCities={citiesWithTariff}
      />
      {lacksBranch && <NoBranchBanner city={city} />}
      <TextField name="recipientPostal" label={t`Postal code (optional)`} kind="integer" />
    </>
  );
}
