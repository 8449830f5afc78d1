import { queryDestinations } from '@courier/client/receipts/destinations';
import { estimateCost, findApplicableTariff } from '@courier/domain/receipts/form-pricing';
import {
  EMPTY_FORM_VALUES,
  type ReceiptFormValues,
} from '@courier/domain/receipts/receipt-form-values';
import { SERVICES, type Tariff } from '@courier/domain/tariffs/tariff';
import { dimensionField, weightField, withFallback } from '@courier/domain/validation/fields';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import * as z from 'zod';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useFormatters } from '../../i18n/formatters-context';
import { SERVICE_LABELS } from '../../i18n/labels';
import { Card, ListCard } from '../../ui/card';
import { CityField } from '../../ui/form/city-field';
import { Form } from '../../ui/form/form';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { IconButton } from '../../ui/icon-button';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { DimensionFields } from '../receipts/form/dimension-fields';
import { NoBranchBanner } from '../receipts/no-branch-banner';
import { useManagesBranch } from '../users/supervisor-only';
import { useTariffText } from './use-tariff-text';

const optionalDimensionField = withFallback(dimensionField, 0);

const priceCheckSchema = z.object({
  weightKg: weightField,
  lengthCm: optionalDimensionField,
  widthCm: optionalDimensionField,
  heightCm: optionalDimensionField,
});

interface ServiceRowProps {
  tariffs: Tariff[];
  values: ReceiptFormValues;
}

function ServiceRow({ tariffs, values }: ServiceRowProps): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const managesBranch = useManagesBranch();
  const { formatMoney, formatWeight } = useFormatters();
  const { formatRate, formatConditions } = useTariffText();
  const tariff = findApplicableTariff({ actor, tariffs }, values);
  const estimate = estimateCost({ actor, tariffs }, values);
  const serviceName = t(SERVICE_LABELS[values.service]);
  const params = { city: values.destinationCity, service: values.service };
  const editButton = managesBranch && (
    <IconButton
      label={tariff ? t`Edit the ${serviceName} tariff` : t`Add the ${serviceName} tariff`}
      icon={tariff ? 'pencil-outline' : 'plus'}
      tone="brand"
      onPress={() => router.navigate({ pathname: '/tariffs/edit', params })}
    />
  );

  if (!tariff) return <ListRow title={serviceName} detail={t`No tariff`} actions={editButton} />;
  return (
    <ListRow
      title={serviceName}
      badge={estimate && <Text variant="amount">{formatMoney(estimate.shippingCost)}</Text>}
      subtitle={
        estimate
          ? `${formatWeight(estimate.chargeableKg)} × ${formatMoney(tariff.pricePerKg)}`
          : formatRate(tariff)
      }
      detail={formatConditions(tariff)}
      actions={editButton}
    />
  );
}

export function PriceCheckScreen(): ReactNode {
  const { t } = useLingui();
  const { city = '' } = useLocalSearchParams<{ city?: string }>();
  const branchName = useAccount().branch.name;
  const destinations = useLiveQuery(queryDestinations(null));
  const form = useForm({
    schema: priceCheckSchema,
    initialValues: { ...EMPTY_FORM_VALUES, destinationCity: city, weightKg: '1' },
    // The prices follow each keystroke, so there is nothing to submit.
    onSubmit: () => Promise.resolve(true),
  });
  const { destinationCity } = form.values;

  return (
    <Form form={form}>
      <Screen title={t`Check price`} subtitle={t`From ${branchName}`}>
        <Card>
          <CityField
            name="destinationCity"
            label={t`Destination city`}
            preferredCities={destinations?.tariffs.map((tariff) => tariff.destinationCity)}
          />
          <TextField name="weightKg" label={t`Weight (kg)`} kind="decimal" selectTextOnFocus />
          <DimensionFields />
        </Card>
        {destinations && destinationCity !== '' && (
          <>
            <ListCard>
              {SERVICES.map((service) => (
                <ServiceRow
                  key={service}
                  tariffs={destinations.tariffs}
                  values={{ ...form.values, service }}
                />
              ))}
            </ListCard>
            {!destinations.coveredCities.includes(destinationCity) && (
              <NoBranchBanner city={destinationCity} />
            )}
          </>
        )}
      </Screen>
    </Form>
  );
}
