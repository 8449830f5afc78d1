import type { RequestFailure } from '@courier/client/http/http-client';
import { uploadTariffFile } from '@courier/client/tariffs/tariff-transfer';
import { planTariffImport } from '@courier/domain/tariffs/import-plan';
import type { ImportAnswers } from '@courier/domain/tariffs/import-questions';
import type { PreviewOptions } from '@courier/domain/tariffs/tariff-requests';
import { Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useAccount } from '../../../client/use-account';
import type { PickedDocument } from '../../../platform/document-picker';
import { useColors } from '../../../ui/theme';
import { SupervisorOnly } from '../../users/supervisor-only';
import { ImportContext, type ImportDraft } from './import-draft';

export function ImportLayout(): ReactNode {
  const account = useAccount();
  const contentStyle = { backgroundColor: useColors().background };
  const [upload, setUpload] = useState<Pick<ImportDraft, 'document' | 'file'>>();
  const [answers, setAnswers] = useState<ImportAnswers>({});
  const draft = upload && { ...upload, answers, plan: planTariffImport(upload.file, answers) };

  async function readDocument(
    document: PickedDocument,
    options?: PreviewOptions,
  ): Promise<RequestFailure | undefined> {
    const result = await uploadTariffFile(account, document.bytes, options);
    if (!result.ok) return result.failure;
    setUpload({ document, file: result.body });
    // A name means the same city with other columns, but the other answers may no longer apply.
    setAnswers(({ cities }) => (document === upload?.document ? { cities } : {}));
    return undefined;
  }

  function updateAnswers(changes: ImportAnswers): void {
    setAnswers((previous) => ({ ...previous, ...changes }));
  }

  return (
    <SupervisorOnly>
      <ImportContext value={{ draft, readDocument, updateAnswers }}>
        <Stack screenOptions={{ headerShown: false, contentStyle }} />
      </ImportContext>
    </SupervisorOnly>
  );
}
