import { COLUMN_ROLES, hasRequiredColumns } from '@courier/domain/tariffs/parsed-tariff-file';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useRequestFailureHandler } from '../../../client/use-request-failure-handler';
import { joinDetails } from '../../../i18n/join-details';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { ChoiceGroup } from '../../../ui/choice-group';
import { Column } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { ValueRow } from '../../../ui/value-row';
import { useImport, type DraftProps } from './import-draft';
import { COLUMN_LABELS } from './import-labels';

function SheetChoice({ draft: { document, file } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { readDocument } = useImport();
  const handleRequestFailure = useRequestFailureHandler();

  async function selectSheet(sheetIndex: string): Promise<void> {
    const failure = await readDocument(document, { sheetIndex: Number(sheetIndex) });
    if (failure) handleRequestFailure(failure);
  }

  return (
    <Column gap="xs">
      <Text variant="detail">{t`One sheet is imported at a time.`}</Text>
      <ChoiceGroup
        label={t`Sheet`}
        layout="chips"
        choices={file.sheetNames.map((label, index) => ({ value: String(index), label }))}
        value={String(file.sheetIndex)}
        onChange={selectSheet}
      />
    </Column>
  );
}

export function FileCard({ draft }: DraftProps): ReactNode {
  const { t } = useLingui();
  const { columns, mapping, rowCount, sheetNames } = draft.file;
  const assignments = COLUMN_ROLES.flatMap((role) =>
    columns.filter(({ index }) => index === mapping[role]).map((column) => ({ role, column })),
  );
  return (
    <Card
      title={draft.document.name}
      icon="file-table-outline"
      trailing={
        <Text variant="detail">{t`${plural(rowCount, { one: '# row', other: '# rows' })}`}</Text>
      }
    >
      {sheetNames.length > 1 && <SheetChoice draft={draft} />}
      <Column gap="xs">
        {assignments.map(({ role, column }) => (
          <ValueRow
            key={role}
            label={t(COLUMN_LABELS[role])}
            value={joinDetails(column.letter, column.title)}
          />
        ))}
      </Column>
      {!hasRequiredColumns(mapping) && (
        <Banner tone="waiting" message={t`Choose the columns that hold the city and the price.`} />
      )}
      <Button
        label={t`Change columns`}
        icon="table-edit"
        variant="tonal"
        size="compact"
        onPress={() => router.navigate('/tariffs/import/columns')}
      />
    </Card>
  );
}
