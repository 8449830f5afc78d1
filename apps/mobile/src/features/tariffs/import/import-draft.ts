import type { RequestFailure } from '@courier/client/http/http-client';
import type { ImportPlan } from '@courier/domain/tariffs/import-plan';
import type { ImportAnswers } from '@courier/domain/tariffs/import-questions';
import type { ParsedTariffFile } from '@courier/domain/tariffs/parsed-tariff-file';
import type { PreviewOptions } from '@courier/domain/tariffs/tariff-requests';
import { createContext } from 'react';
import type { PickedDocument } from '../../../platform/document-picker';
import { useRequiredContext } from '../../../ui/use-required-context';

export interface ImportDraft {
  document: PickedDocument;
  file: ParsedTariffFile;
  answers: ImportAnswers;
  plan: ImportPlan;
}

export interface DraftProps {
  draft: ImportDraft;
}

/** The state that the import screens share. */
interface ImportState {
  /** Undefined until a file has been read. */
  draft: ImportDraft | undefined;
  /** Has the server parse `document`. The draft is unchanged when that fails. */
  readDocument: (
    document: PickedDocument,
    options?: PreviewOptions,
  ) => Promise<RequestFailure | undefined>;
  updateAnswers: (changes: ImportAnswers) => void;
}

export const ImportContext = createContext<ImportState | null>(null);

export function useImport(): ImportState {
  return useRequiredContext(ImportContext, 'ImportLayout');
}
