// The settings are in the device database: a printer belongs to the phone, not to one user.
import type { LiveQuery } from '@courier/client/database/database';
import { defineSetting } from '@courier/client/database/settings';
import type { PaperWidthMm } from '@courier/printing/layout/paper';
import { useClient } from '../../client/use-client';
import { useDeviceQuery } from '../../client/use-live-query';

export interface PairedPrinter {
  deviceId: string;
  name: string;
}

export interface PrinterSettings {
  pairedPrinter: PairedPrinter | null;
  /** Also the page width of a PDF, so it applies without a printer. */
  paperMm: PaperWidthMm;
}

const DEFAULT_SETTINGS: PrinterSettings = { pairedPrinter: null, paperMm: 58 };
const STORED_SETTINGS = defineSetting<PrinterSettings>('printer');

export const PRINTER_SETTINGS_QUERY: LiveQuery<PrinterSettings> = {
  tables: STORED_SETTINGS.tables,
  run: async (reader) => (await STORED_SETTINGS.run(reader)) ?? DEFAULT_SETTINGS,
};

export function usePrinterSettings(): PrinterSettings | undefined {
  return useDeviceQuery(PRINTER_SETTINGS_QUERY);
}

export function useUpdatePrinterSettings(): (changes: Partial<PrinterSettings>) => Promise<void> {
  const { database } = useClient().device;
  return (changes) =>
    database.write(async (transaction) => {
      const settings = await PRINTER_SETTINGS_QUERY.run(transaction);
      await STORED_SETTINGS.write(transaction, { ...settings, ...changes });
    });
}
