import { ACTIVE_COURIERS, BRANCHES_BY_NAME } from '@courier/client/manifests/manifest-queries';
import { queryRecord } from '@courier/client/records/record-queries';
import type { CommandRequest } from '@courier/domain/commands/registry';
import { manifestFieldsSchema } from '@courier/domain/manifests/create-manifest';
import type { ManifestType } from '@courier/domain/manifests/manifest';
import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useSubmit } from '../../client/use-submit';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { Form, SubmitButton } from '../../ui/form/form';
import { SelectField } from '../../ui/form/select-field';
import { TextField } from '../../ui/form/text-field';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { NoNumbersBanner } from '../sync/no-numbers-banner';

const MAX_CHOICES_WITHOUT_SEARCH = 8;

/** With `receiptId`, that receipt is added to the new manifest. */
type SearchParams = { type?: ManifestType; destinationBranchId?: string; receiptId?: string };

function BranchField(): ReactNode {
  const { t } = useLingui();
  const { actor } = useAccount();
  const choices = (useLiveQuery(BRANCHES_BY_NAME) ?? []).map(({ id, code, name, city }) => ({
    value: id,
    label: `${name} (${code})`,
    detail: id === actor.branchId ? t`This branch, for same-city parcels` : city,
  }));
  const searchChoices = (query: string): typeof choices =>
    choices.filter(({ label, detail }) =>
      `${label} ${detail}`.toLowerCase().includes(query.trim().toLowerCase()),
    );
  return (
    <SelectField
      name="destinationBranchId"
      label={t`Destination branch`}
      choices={choices.length > MAX_CHOICES_WITHOUT_SEARCH ? searchChoices : choices}
    />
  );
}

function CourierField(): ReactNode {
  const { t } = useLingui();
  const couriers = useLiveQuery(ACTIVE_COURIERS) ?? [];
  return (
    <SelectField
      name="courierId"
      label={t`Courier`}
      choices={couriers.map(({ id, name }) => ({ value: id, label: name }))}
      emptyMessage={t`This branch has no active courier. Ask your supervisor to add one.`}
    />
  );
}

export function NewManifestScreen(): ReactNode {
  const { t } = useLingui();
  const submit = useSubmit();
  const {
    type = 'outbound',
    destinationBranchId = '',
    receiptId,
  } = useLocalSearchParams<SearchParams>();
  const receipt = useLiveQuery(receiptId ? queryRecord('receipt', receiptId) : null);
  const number = receipt?.number;

  const form = useForm({
    schema: manifestFieldsSchema,
    initialValues: { type, destinationBranchId, courierId: '', vehicleNote: '' },
    async onSubmit(fields) {
      const result = await submit(async ({ createId, createStep, takeNumber }) => {
        const manifestId = createId();
        const code = await takeNumber('manifest');
        const requests: CommandRequest[] = [
          { name: 'manifest.create', input: { manifestId, code, fields } },
        ];
        if (receipt)
          requests.push({
            name: 'manifest.addReceipt',
            input: { manifestId, ...createStep(receipt) },
          });
        return requests;
      });
      const manifest = result?.changes.manifest?.[0];
      if (!manifest) return false;
      router.replace(`/manifests/${manifest.id}`);
      if (!receipt) router.navigate(`/manifests/${manifest.id}/load`);
      return true;
    },
  });

  return (
    <Form form={form} confirmsLeaving>
      <Screen title={t`New manifest`} footer={<SubmitButton label={t`Create manifest`} />}>
        <NoNumbersBanner refusalCode="manifest_codes_exhausted" />
        {number ? (
          <Banner tone="brand" message={t`${number} will be added to this manifest.`} />
        ) : null}
        <Card title={t`Where is it going?`} icon="map-marker-path">
          <ChoiceField
            name="type"
            label={t`Manifest type`}
            hidesLabel
            choices={[
              { value: 'outbound', label: t`Outbound`, detail: t`To a branch` },
              { value: 'delivery_run', label: t`Delivery run`, detail: t`With a courier` },
            ]}
          />
          {form.values.type === 'outbound' ? <BranchField /> : <CourierField />}
        </Card>
        <Card title={t`Vehicle`} icon="truck-outline">
          <TextField
            name="vehicleNote"
            label={t`Vehicle note`}
            hint={t`Optional. For example, the plate and the driver.`}
            submitsForm
          />
        </Card>
      </Screen>
    </Form>
  );
}
