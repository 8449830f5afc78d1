import { getShortCityName } from '@courier/domain/cities/cities';
import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '../../../ui/chip';
import { CityField } from '../../../ui/form/city-field';
import { TextField } from '../../../ui/form/text-field';
import { Text } from '../../../ui/text';
import { NoBranchBanner } from '../no-branch-banner';
import { useFormPricing } from './pricing-context';

/** `cityCandidates` are the cities that a pasted address may mean. */
export function DestinationFields({ cityCandidates }: { cityCandidates: string[] }): ReactNode {
  const { t } = useLingui();
  const { tariffs, coveredCities } = useFormPricing();
  const { values, setFieldValue } = useFormikContext<ReceiptFormValues>();
  const city = values.destinationCity;
  const citiesWithTariff = tariffs.map(({ destinationCity }) => destinationCity);
  const lacksBranch = citiesWithTariff.includes(city) && !coveredCities.includes(city);
  const hasNamesakes = new Set(cityCandidates.map(getShortCityName)).size < cityCandidates.length;
  return (
    <>
      <CityField
        name="destinationCity"
        label={t`Destination city`}
        preferredCities={citiesWithTariff}
      />
      {city === '' && cityCandidates.length > 0 && (
        <View>
          <Text variant="detail">{t`Which city does the message mean?`}</Text>
          <ChipRow>
            {cityCandidates.map((candidate) => (
              <Chip
                key={candidate}
                kind="action"
                label={hasNamesakes ? candidate : getShortCityName(candidate)}
                onPress={() => setFieldValue('destinationCity', candidate)}
              />
            ))}
          </ChipRow>
        </View>
      )}
      {lacksBranch && <NoBranchBanner city={city} />}
      <TextField name="recipientPostal" label={t`Postal code (optional)`} kind="integer" />
    </>
  );
}
