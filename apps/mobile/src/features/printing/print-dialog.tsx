import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { router, usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { useServices } from '../../services';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { LoadingState } from '../../ui/empty-state';
import { Column } from '../../ui/layout';
import { ProgressBar } from '../../ui/progress-bar';
import { Text } from '../../ui/text';
import { usePrinterSettings } from './printer-settings';
import {
  isSettingsProblem,
  PROBLEM_MESSAGES,
  type PrintProblem,
  type ProblemMessage,
} from './problem-messages';
import type { PrintRun, PrintRunControls } from './use-print-run';

const SETTINGS_PATH = '/printer';

const NOW_PAIRED_MESSAGE: ProblemMessage = {
  title: msg`The printer is paired`,
  advice: msg`Press Retry to print.`,
};

interface PrintDialogProps {
  run: PrintRun;
  controls: PrintRunControls;
}

function RunProgress({ run }: { run: PrintRun }): ReactNode {
  const { t } = useLingui();
  const { sentCount } = run;
  const itemCount = run.job.items.length;
  const label = t`${sentCount} of ${itemCount} sent`;
  if (itemCount === 1) return run.problem ? null : <LoadingState />;
  if (run.problem && sentCount === 0) return null;
  return (
    <Column gap="sm">
      <ProgressBar label={label} value={sentCount} max={itemCount} />
      <Text variant="label">{label}</Text>
    </Column>
  );
}

function FailureActions({
  run,
  controls,
  problem,
  needsPrinter,
}: PrintDialogProps & { problem: PrintProblem; needsPrinter: boolean }): ReactNode {
  const { t } = useLingui();
  const { printer } = useServices();
  const openPrinterScreen = (): void => router.navigate(SETTINGS_PATH);
  const needsSettings = isSettingsProblem(problem);
  const needsPreparation = needsPrinter || needsSettings;
  return (
    <Column gap="sm">
      {needsPrinter && (
        <Button label={t`Pair a printer`} icon="bluetooth" onPress={openPrinterScreen} />
      )}
      {needsSettings && (
        <Button
          label={t`Open settings`}
          icon="cog-outline"
          onPress={() => printer.openSettings(problem)}
        />
      )}
      {!needsPrinter && (
        <Button
          label={t`Retry`}
          icon="refresh"
          variant={needsSettings ? 'tonal' : 'filled'}
          onPress={() => controls.startJob(run.job, run.sentCount)}
        />
      )}
      <Button
        label={t`Save PDF`}
        icon="file-pdf-box"
        variant="tonal"
        onPress={() => controls.savePdf(run)}
      />
      {!needsPreparation && (
        <Button label={t`Printer settings`} variant="text" onPress={openPrinterScreen} />
      )}
    </Column>
  );
}

/** One dialog shows each stage of the run, because iOS cannot swap two modals at once. */
export function PrintDialog({ run, controls }: PrintDialogProps): ReactNode {
  const { t } = useLingui();
  const settings = usePrinterSettings();
  // The job waits, hidden, while the user is on the printer screen.
  const isHidden = usePathname() === SETTINGS_PATH;
  if (isHidden || !settings) return null;

  if (run.isConfirmingPdf) {
    const discardPdf = (): void => controls.discardPdf(run);
    return (
      <Dialog
        title={t`Did you save or send the PDF?`}
        message={t`If you did, later prints are marked COPY.`}
        onDismiss={discardPdf}
        actions={
          <>
            <Button label={t`Yes, done`} onPress={() => controls.confirmPdf(run)} />
            <Button label={t`Not yet`} variant="text" onPress={discardPdf} />
          </>
        }
      />
    );
  }

  const { problem } = run;
  const { pairedPrinter } = settings;
  const isNowPaired = problem === 'not_paired' && pairedPrinter !== null;
  const message = isNowPaired ? NOW_PAIRED_MESSAGE : problem && PROBLEM_MESSAGES[problem];
  return (
    <Dialog
      title={message ? t(message.title) : t`Printing…`}
      message={message ? t(message.advice) : pairedPrinter?.name}
      onDismiss={() => void controls.stopJob()}
      actions={
        <>
          {problem && (
            <FailureActions
              run={run}
              controls={controls}
              problem={problem}
              needsPrinter={!pairedPrinter}
            />
          )}
          <Button
            label={problem ? t`Close` : t`Stop printing`}
            variant="text"
            onPress={controls.stopJob}
          />
        </>
      }
    >
      <RunProgress run={run} />
    </Dialog>
  );
}
