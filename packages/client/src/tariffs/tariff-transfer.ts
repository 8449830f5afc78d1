import type { ParsedTariffFile } from '@courier/domain/tariffs/parsed-tariff-file';
import type { TariffFields } from '@courier/domain/tariffs/tariff-fields';
import {
  formatColumnMapping,
  type ExportOptions,
  type PreviewOptions,
} from '@courier/domain/tariffs/tariff-requests';
import type { RequestResult } from '../http/http-client';
import { sendOnlineWrite } from '../http/online-write';
import type { Account } from '../session/account';

export function uploadTariffFile(
  { api }: Account,
  bytes: Uint8Array,
  { sheetIndex, mapping }: PreviewOptions = {},
): Promise<RequestResult<ParsedTariffFile>> {
  const parameters: string[] = [];
  if (sheetIndex !== undefined) parameters.push(`sheetIndex=${sheetIndex}`);
  if (mapping) parameters.push(`mapping=${formatColumnMapping(mapping)}`);
  const path = `/tariffs/import/preview?${parameters.join('&')}`;
  return api.request({ method: 'POST', path, body: bytes });
}

export function importTariffs(
  account: Account,
  tariffs: TariffFields[],
): Promise<RequestResult<unknown>> {
  return sendOnlineWrite(account, { method: 'POST', path: '/tariffs/import', body: { tariffs } });
}

export function downloadTariffs(
  { api }: Account,
  { format, language }: ExportOptions,
): Promise<RequestResult<Uint8Array>> {
  const path = `/tariffs/export?format=${format}&language=${language}`;
  return api.request({ method: 'GET', path, responseType: 'bytes' });
}
