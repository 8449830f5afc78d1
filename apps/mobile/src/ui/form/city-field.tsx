import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { searchCityChoices } from '../city-choices';
import { SelectField, type SelectFieldProps } from './select-field';

interface CityFieldProps extends Pick<SelectFieldProps<string>, 'name' | 'label' | 'hint'> {
  /** Full city names to list first, such as those with a tariff. */
  preferredCities?: readonly string[];
}

export function CityField({ preferredCities, ...fieldProps }: CityFieldProps): ReactNode {
  const { t } = useLingui();
  return (
    <SelectField
      {...fieldProps}
      searchLabel={t`City or regency`}
      choices={(query) => searchCityChoices(query, preferredCities)}
    />
  );
}
