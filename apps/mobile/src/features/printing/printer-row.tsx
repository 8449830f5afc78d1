import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { LinkRow } from '../../ui/link-row';
import { usePrinterSettings } from './printer-settings';

export function PrinterRow(): ReactNode {
  const { t } = useLingui();
  const settings = usePrinterSettings();
  const detail = settings && (settings.pairedPrinter?.name ?? t`Not paired`);
  return <LinkRow icon="printer-outline" title={t`Printer`} detail={detail} href="/printer" />;
}
