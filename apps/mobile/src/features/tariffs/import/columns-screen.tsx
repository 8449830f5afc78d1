import {
  assignColumn,
  hasRequiredColumns,
  type ColumnRole,
} from '@courier/domain/tariffs/parsed-tariff-file';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { Redirect } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useRequestFailureHandler } from '../../../client/use-request-failure-handler';
import { joinDetails } from '../../../i18n/join-details';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { PickerSheet } from '../../../ui/picker-sheet';
import { navigateBack, Screen } from '../../../ui/screen';
import { SelectInput } from '../../../ui/select-input';
import { useImport, type DraftProps } from './import-draft';
import { COLUMN_LABELS } from './import-labels';

const NO_COLUMN = 'none';

const ROLE_GROUPS: { title: MessageDescriptor; roles: ColumnRole[] }[] = [
  { title: msg`Route`, roles: ['city', 'service'] },
  { title: msg`Price`, roles: ['price', 'minCharge', 'minWeight', 'eta'] },
  {
    title: msg`If Express has its own columns`,
    roles: ['expressPrice', 'expressMinCharge', 'expressEta'],
  },
  { title: msg`Other columns`, roles: ['cityType', 'province', 'origin'] },
];

function ColumnsForm({ draft: { document, file } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { readDocument } = useImport();
  const handleRequestFailure = useRequestFailureHandler();
  const [mapping, setMapping] = useState(file.mapping);
  const [openRole, setOpenRole] = useState<ColumnRole | null>(null);
  const columnChoices = file.columns.map(({ index, letter, title, sampleText }) => ({
    value: String(index),
    label: joinDetails(letter, title),
    detail: sampleText,
  }));
  const getValue = (role: ColumnRole): string => String(mapping[role] ?? NO_COLUMN);

  function selectColumn(role: ColumnRole, value: string): void {
    setMapping(assignColumn(mapping, role, value === NO_COLUMN ? undefined : Number(value)));
    setOpenRole(null);
  }

  async function applyMapping(): Promise<void> {
    const failure = await readDocument(document, { sheetIndex: file.sheetIndex, mapping });
    if (failure) handleRequestFailure(failure);
    else navigateBack();
  }

  return (
    <Screen
      title={t`Change columns`}
      subtitle={document.name}
      footer={
        <Button
          label={t`Use these columns`}
          isDisabled={!hasRequiredColumns(mapping)}
          onPress={applyMapping}
        />
      }
    >
      {ROLE_GROUPS.map(({ title, roles }) => (
        <Card key={title.id} title={t(title)}>
          {roles.map((role) => (
            <SelectInput
              key={role}
              label={t(COLUMN_LABELS[role])}
              valueLabel={columnChoices.find(({ value }) => value === getValue(role))?.label}
              onPress={() => setOpenRole(role)}
            />
          ))}
        </Card>
      ))}
      {openRole && (
        <PickerSheet
          title={t(COLUMN_LABELS[openRole])}
          choices={[{ value: NO_COLUMN, label: t`Not in this file` }, ...columnChoices]}
          value={getValue(openRole)}
          onSelect={(value) => selectColumn(openRole, value)}
          onDismiss={() => setOpenRole(null)}
        />
      )}
    </Screen>
  );
}

export function ColumnsScreen(): ReactNode {
  const { draft } = useImport();
  return draft ? <ColumnsForm draft={draft} /> : <Redirect href="/tariffs/import" />;
}
