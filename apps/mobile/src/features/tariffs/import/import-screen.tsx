import type { RequestFailure } from '@courier/client/http/http-client';
import { importTariffs } from '@courier/client/tariffs/tariff-transfer';
import { refuse } from '@courier/domain/refusals/refusal';
import { listTariffsToWrite } from '@courier/domain/tariffs/import-plan';
import { hasRequiredColumns } from '@courier/domain/tariffs/parsed-tariff-file';
import { LIMITS } from '@courier/domain/validation/limits';
import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import { useRequestFailureHandler } from '../../../client/use-request-failure-handler';
import { useDescribeRequestFailure } from '../../../i18n/use-describe-request-failure';
import { useServices } from '../../../services';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { EmptyState, LoadingState } from '../../../ui/empty-state';
import { LeaveGuard } from '../../../ui/leave-guard';
import { navigateBack, Screen } from '../../../ui/screen';
import { useSnackbar } from '../../../ui/snackbar';
import { FileCard } from './file-card';
import { useImport, type DraftProps } from './import-draft';
import { OutcomeCard } from './outcome-card';
import { ProblemBanner } from './problems';
import { QuestionCards } from './question-cards';

const FILE_TOO_LARGE: RequestFailure = {
  kind: 'refused',
  refusal: refuse('import_file_too_large').refusal,
};

function ImportButton({ draft: { plan, answers } }: DraftProps): ReactNode {
  const { t } = useLingui();
  const account = useAccount();
  const showSnackbar = useSnackbar();
  const handleRequestFailure = useRequestFailureHandler();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const tariffs = listTariffsToWrite(plan);
  const tariffCount = tariffs.length;
  const questionCount = plan.openQuestionCount;

  async function applyImport(): Promise<void> {
    setIsSubmitted(true);
    const result = await importTariffs(account, tariffs);
    if (!result.ok) {
      setIsSubmitted(false);
      handleRequestFailure(result.failure);
      return;
    }
    showSnackbar(
      t`${plural(tariffCount, { one: '# tariff imported', other: '# tariffs imported' })}`,
    );
    navigateBack();
  }

  function getLabel(): string {
    if (questionCount > 0) {
      return t`${plural(questionCount, { one: 'Answer # question first', other: 'Answer # questions first' })}`;
    }
    if (tariffCount === 0) return t`Nothing to import`;
    return t`${plural(tariffCount, { one: 'Import # tariff', other: 'Import # tariffs' })}`;
  }

  return (
    <>
      <Button
        label={getLabel()}
        isDisabled={questionCount > 0 || tariffCount === 0}
        onPress={applyImport}
      />
      <LeaveGuard hasUnsavedChanges={!isSubmitted && Object.values(answers).some(Boolean)} />
    </>
  );
}

function ImportContent({ draft }: Partial<DraftProps>): ReactNode {
  const { t } = useLingui();
  if (!draft) {
    return (
      <EmptyState
        icon="file-table-outline"
        title={t`Choose your price list`}
        message={t`An XLSX or CSV file with a column of cities and a column of prices per kg. You see every change before it is saved.`}
      />
    );
  }
  return (
    <>
      <FileCard draft={draft} />
      {hasRequiredColumns(draft.file.mapping) && (
        <>
          <ProblemBanner problems={draft.file.problems} />
          <QuestionCards draft={draft} />
          <OutcomeCard draft={draft} />
        </>
      )}
    </>
  );
}

export function ImportScreen(): ReactNode {
  const { t } = useLingui();
  const { pickDocument } = useServices();
  const { draft, readDocument } = useImport();
  const describeFailure = useDescribeRequestFailure();
  const [failure, setFailure] = useState<RequestFailure>();
  const [isUploading, setIsUploading] = useState(false);

  async function chooseFile(): Promise<void> {
    const document = await pickDocument(LIMITS.importFileBytes);
    if (document === 'cancelled') return;
    setIsUploading(true);
    setFailure(document === 'too_large' ? FILE_TOO_LARGE : await readDocument(document));
    setIsUploading(false);
  }

  const chooseAction = { icon: 'folder-open-outline', onPress: chooseFile } as const;
  const footer = draft ? (
    <ImportButton draft={draft} />
  ) : (
    <Button label={t`Choose a file`} {...chooseAction} />
  );
  return (
    <Screen
      title={t`Import tariffs`}
      menuItems={[draft !== undefined && { label: t`Choose another file`, ...chooseAction }]}
      footer={!isUploading && footer}
    >
      {failure && !isUploading && <Banner tone="problem" message={describeFailure(failure)} />}
      {isUploading ? <LoadingState /> : <ImportContent draft={draft} />}
    </Screen>
  );
}
