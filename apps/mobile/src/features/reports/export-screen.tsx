import {
  EXPORT_NAMES,
  exportRequestSchema,
  type ExportName,
} from '@courier/domain/reports/export-request';
import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useRequestFailureHandler } from '../../client/use-request-failure-handler';
import { useFormatters } from '../../i18n/formatters-context';
import { useLanguage } from '../../i18n/language-provider';
import { useServices } from '../../services';
import { Card } from '../../ui/card';
import { ChoiceField } from '../../ui/form/choice-field';
import { DateField } from '../../ui/form/date-field';
import { Form, SubmitButton } from '../../ui/form/form';
import { useForm } from '../../ui/form/use-form';
import { Screen } from '../../ui/screen';
import { SupervisorOnly } from '../users/supervisor-only';

const EXPORT_TIMEOUT_MS = 10 * 60_000;

export function ExportScreen(): ReactNode {
  const { t } = useLingui();
  const { api, branch } = useAccount();
  const { sharing } = useServices();
  const { today } = useFormatters();
  const language = useLanguage();
  const handleFailure = useRequestFailureHandler();
  const labels: Record<ExportName, string> = { receipts: t`Receipts`, ledger: t`Ledger entries` };
  const form = useForm({
    schema: exportRequestSchema,
    initialValues: { name: 'receipts', from: `${today.slice(0, 7)}-01`, to: today },
    onSubmit: async ({ name, from, to }) => {
      const query = new URLSearchParams({ name, from, to, language });
      const path = `/reports/export?${query.toString()}`;
      const result = await api.request<Uint8Array<ArrayBuffer>>({
        method: 'GET',
        path,
        responseType: 'bytes',
        timeoutMs: EXPORT_TIMEOUT_MS,
      });
      if (result.ok)
        await sharing.shareFile(
          [labels[name], branch.code, from, to].join(' '),
          'xlsx',
          result.body,
        );
      else handleFailure(result.failure);
      return result.ok;
    },
  });
  return (
    <SupervisorOnly>
      <Form form={form}>
        <Screen title={t`Export to Excel`} footer={<SubmitButton label={t`Export to Excel`} />}>
          <Card>
            <ChoiceField
              name="name"
              label={t`What to export`}
              layout="chips"
              choices={EXPORT_NAMES.map((value) => ({ value, label: labels[value] }))}
            />
            <DateField name="from" label={t`First day`} maxDate={today} />
            <DateField name="to" label={t`Last day`} maxDate={today} />
          </Card>
        </Screen>
      </Form>
    </SupervisorOnly>
  );
}
