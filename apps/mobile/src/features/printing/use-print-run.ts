import { renderEscPos } from '@courier/printing/render/escpos';
import { renderHtml } from '@courier/printing/render/html';
import { useLingui } from '@lingui/react/macro';
import { useRef, useState } from 'react';
import { useClient } from '../../client/use-client';
import { useSubmit } from '../../client/use-submit';
import { useServices } from '../../services';
import { useSnackbar } from '../../ui/snackbar';
import { useFailureHandler } from '../../ui/use-failure-handler';
import type { PrintItem, PrintJob } from './print-jobs';
import { PRINTER_SETTINGS_QUERY } from './printer-settings';
import type { PrintProblem } from './problem-messages';

export interface PrintRun {
  job: PrintJob;
  /** The number of items that the printer has received whole. */
  sentCount: number;
  /** Null while sending. */
  problem: PrintProblem | null;
  /** The share sheet does not report a cancellation, so the user is asked once it closes. */
  isConfirmingPdf?: boolean;
}

export interface PrintRunControls {
  /** Sends the items of `job` from `firstIndex` on. It does nothing while a job is being sent. */
  startJob: (job: PrintJob, firstIndex?: number) => void;
  /** Ends the run. An item that is being sent is finished first. */
  stopJob: () => Promise<void>;
  /** Shares the items that were not sent as a PDF. */
  savePdf: (run: PrintRun) => Promise<void>;
  /** Records the PDF's items as printed and ends the run. */
  confirmPdf: (run: PrintRun) => Promise<void>;
  /** Returns to the run's failure and records nothing. */
  discardPdf: (run: PrintRun) => void;
}

function listUnsentItems({ job, sentCount }: PrintRun): PrintItem[] {
  return job.items.slice(sentCount);
}

export function usePrintRun(): { run: PrintRun | null; controls: PrintRunControls } {
  const { t } = useLingui();
  const { printer, sharing, reportError } = useServices();
  const { database } = useClient().device;
  const submit = useSubmit();
  const showSnackbar = useSnackbar();
  const handleFailure = useFailureHandler();
  const [run, setRun] = useState<PrintRun | null>(null);
  const transferRef = useRef<{ abortController: AbortController; completion: Promise<void> }>(null);

  async function recordPrints(items: PrintItem[]): Promise<void> {
    const commands = items.flatMap(({ printCommand }) => printCommand ?? []);
    if (commands.length > 0) await submit(() => commands);
  }

  /** Returns the failed run, or null when the job completed or was stopped. */
  async function sendItems(
    job: PrintJob,
    firstIndex: number,
    signal: AbortSignal,
  ): Promise<PrintRun | null> {
    const { pairedPrinter, paperMm } = await database.read(PRINTER_SETTINGS_QUERY);
    let sentCount = firstIndex;
    if (!pairedPrinter) return { job, sentCount, problem: 'not_paired' };

    for (const item of job.items.slice(firstIndex)) {
      if (signal.aborted) return null;
      setRun({ job, sentCount, problem: null });
      const result = await printer.sendDocument(
        pairedPrinter.deviceId,
        renderEscPos(item.document, paperMm),
      );
      if (!result.ok) {
        if (result.cause) reportError(result.cause);
        return signal.aborted ? null : { job, sentCount, problem: result.problem };
      }
      await recordPrints([item]);
      sentCount += 1;
    }
    // Printers seldom report that they are out of paper, so the message says "sent", not "printed".
    showSnackbar(t`Sent to the printer`, { tone: 'success' });
    return null;
  }

  function startJob(job: PrintJob, firstIndex = 0): void {
    if (transferRef.current || job.items.length === 0) return;
    const abortController = new AbortController();
    const completion = sendItems(job, firstIndex, abortController.signal)
      .catch(handleFailure)
      .then((failedRun) => {
        transferRef.current = null;
        setRun(failedRun ?? null);
      });
    transferRef.current = { abortController, completion };
  }

  async function stopJob(): Promise<void> {
    transferRef.current?.abortController.abort();
    await transferRef.current?.completion;
    setRun(null);
  }

  async function savePdf(failedRun: PrintRun): Promise<void> {
    const { paperMm } = await database.read(PRINTER_SETTINGS_QUERY);
    const documents = listUnsentItems(failedRun).map((item) => item.document);
    await sharing.sharePdf(failedRun.job.fileName, renderHtml(documents, paperMm));
    setRun({ ...failedRun, isConfirmingPdf: true });
  }

  async function confirmPdf(failedRun: PrintRun): Promise<void> {
    await recordPrints(listUnsentItems(failedRun));
    setRun(null);
  }

  function discardPdf(failedRun: PrintRun): void {
    setRun({ ...failedRun, isConfirmingPdf: false });
  }

  return { run, controls: { startJob, stopJob, savePdf, confirmPdf, discardPdf } };
}
