import { createContext, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../../ui/use-required-context';
import { PrintDialog } from './print-dialog';
import type { PrintJob } from './print-jobs';
import { usePrintRun } from './use-print-run';

const PrintContext = createContext<((job: PrintJob) => void) | null>(null);

/** Is mounted above the navigator, so that a job outlives the screen that started it. */
export function PrintProvider({ children }: PropsWithChildren): ReactNode {
  const { run, controls } = usePrintRun();
  return (
    <PrintContext value={controls.startJob}>
      {children}
      {run && <PrintDialog run={run} controls={controls} />}
    </PrintContext>
  );
}

/** Returns a function that prints a job, shows its progress, and offers Retry and Save PDF. */
export function usePrint(): (job: PrintJob) => void {
  return useRequiredContext(PrintContext, 'PrintProvider');
}
