import { CURRENT_TARIFFS } from '@courier/client/tariffs/tariff-queries';
import { getRouteKey, SERVICES, type Service, type Tariff } from '@courier/domain/tariffs/tariff';
import {
  hasSameTerms,
  tariffFieldsSchema,
  type TariffFields,
} from '@courier/domain/tariffs/tariff-fields';
import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { joinDetails } from '../../i18n/join-details';
import { SERVICE_LABELS } from '../../i18n/labels';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { LoadingScreen } from '../../ui/loading-screen';
import { ChoiceField } from '../../ui/form/choice-field';
import { CityField } from '../../ui/form/city-field';
import { Form, SubmitButton } from '../../ui/form/form';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { navigateBack, Screen } from '../../ui/screen';
import { useSnackbar } from '../../ui/snackbar';
import { Text } from '../../ui/text';
import { SupervisorOnly } from '../users/supervisor-only';
import { useTariffText } from './use-tariff-text';

interface RouteValues {
  destinationCity: string;
  service: Service;
}

function findTariff(tariffs: Tariff[], route: RouteValues): Tariff | undefined {
  return tariffs.find((tariff) => getRouteKey(tariff) === getRouteKey(route));
}

function RouteCard({ replacedTariff }: { replacedTariff: Tariff | undefined }): ReactNode {
  const { t } = useLingui();
  const { formatRate } = useTariffText();
  const rate = replacedTariff && formatRate(replacedTariff);
  const serviceChoices = SERVICES.map((value) => ({ value, label: t(SERVICE_LABELS[value]) }));
  return (
    <Card title={t`Route`} icon="map-marker">
      <CityField name="destinationCity" label={t`Destination city`} />
      <ChoiceField name="service" label={t`Service`} hidesLabel choices={serviceChoices} />
      {rate !== undefined && (
        <Banner tone="waiting" message={t`Saving replaces the current ${rate}.`} />
      )}
    </Card>
  );
}

function PriceCard({ title }: { title: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Card title={title} icon="tag-outline">
      <TextField name="pricePerKg" label={t`Price per kg (Rp)`} kind="money" selectTextOnFocus />
      <TextField name="minCharge" label={t`Minimum charge (Rp)`} kind="money" selectTextOnFocus />
      <TextField
        name="etaDays"
        label={t`Delivery time (days)`}
        kind="integer"
        selectTextOnFocus
        submitsForm
      />
      <Text variant="detail">{t`Receipts that are already saved keep their price.`}</Text>
    </Card>
  );
}

function TariffForm({ tariffs, route }: { tariffs: Tariff[]; route: RouteValues }): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const showSnackbar = useSnackbar();
  const editedTariff = findTariff(tariffs, route);
  // A save changes `tariffs` while the screen closes, which must not swap its layout.
  const [isEditing] = useState(editedTariff !== undefined);

  const setTariff = (fields: TariffFields): Promise<unknown> =>
    submit(({ createId }) => ({ name: 'tariff.set', input: { tariffId: createId(), fields } }));

  async function saveTariff(fields: TariffFields): Promise<boolean> {
    const current = findTariff(tariffs, fields);
    const isUnchanged = current !== undefined && hasSameTerms(current, fields);
    if (!isUnchanged && !(await setTariff(fields))) return false;
    showSnackbar(t`Tariff saved`);
    navigateBack();
    return true;
  }

  const form = useForm({
    schema: tariffFieldsSchema,
    initialValues: {
      ...route,
      pricePerKg: String(editedTariff?.pricePerKg ?? ''),
      minCharge: String(editedTariff?.minCharge || ''),
      etaDays: String(editedTariff?.etaDays || ''),
    },
    onSubmit: saveTariff,
  });

  async function removeTariff(tariff: Tariff): Promise<void> {
    if (!(await submit(() => ({ name: 'tariff.retire', input: { tariffId: tariff.id } })))) return;
    showSnackbar(t`Tariff removed`, {
      action: { label: t`Undo`, onPress: () => void setTariff(tariff) },
    });
    navigateBack();
  }

  const routeName = joinDetails(route.destinationCity, t(SERVICE_LABELS[route.service]));
  return (
    <Form form={form} confirmsLeaving>
      <Screen
        title={isEditing ? t`Edit tariff` : t`New tariff`}
        menuItems={[
          editedTariff !== undefined && {
            label: t`Remove tariff`,
            icon: 'delete-outline',
            isDestructive: true,
            onPress: () => removeTariff(editedTariff),
          },
        ]}
        footer={<SubmitButton label={t`Save`} />}
      >
        {!isEditing && <RouteCard replacedTariff={findTariff(tariffs, form.values)} />}
        <PriceCard title={isEditing ? routeName : t`Price`} />
      </Screen>
    </Form>
  );
}

export function TariffFormScreen(): ReactNode {
  const { t } = useLingui();
  const params = useLocalSearchParams<{ city?: string; service?: string }>();
  const tariffs = useLiveQuery(CURRENT_TARIFFS);
  const route = {
    destinationCity: params.city ?? '',
    service: SERVICES.find((service) => service === params.service) ?? 'regular',
  };
  return (
    <SupervisorOnly>
      {tariffs ? (
        <TariffForm tariffs={tariffs} route={route} />
      ) : (
        <LoadingScreen title={t`Tariffs`} />
      )}
    </SupervisorOnly>
  );
}
