import { layOutTestPrint } from '@courier/printing/documents/test-print';
import { renderEscPos } from '@courier/printing/render/escpos';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import { useLanguage } from '../../i18n/language-provider';
import type { PrinterResult } from '../../platform/printer/printer-service';
import { useServices } from '../../services';
import { Badge } from '../../ui/badge';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Card, ListCard } from '../../ui/card';
import { ChoiceGroup } from '../../ui/choice-group';
import { ListRow } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { NearbyDevices } from './nearby-devices';
import {
  usePrinterSettings,
  useUpdatePrinterSettings,
  type PairedPrinter,
} from './printer-settings';
import { ProblemBanner } from './problem-banner';

export function PrinterScreen(): ReactNode {
  const { t } = useLingui();
  const language = useLanguage();
  const { printer } = useServices();
  const settings = usePrinterSettings();
  const updateSettings = useUpdatePrinterSettings();
  const [isChangingPrinter, setIsChangingPrinter] = useState(false);
  const [testResult, setTestResult] = useState<PrinterResult | null>(null);
  if (!settings) return <Screen title={t`Printer`} />;
  const { pairedPrinter, paperMm } = settings;

  async function savePairedPrinter(nextPrinter: PairedPrinter | null): Promise<void> {
    await updateSettings({ pairedPrinter: nextPrinter });
    setIsChangingPrinter(false);
    setTestResult(null);
  }

  async function sendTestPrint({ deviceId }: PairedPrinter): Promise<void> {
    setTestResult(null);
    const bytes = renderEscPos(layOutTestPrint(paperMm, language), paperMm);
    setTestResult(await printer.sendDocument(deviceId, bytes));
  }

  return (
    <Screen
      title={t`Printer`}
      menuItems={[
        pairedPrinter !== null && {
          label: t`Forget this printer`,
          icon: 'bluetooth-off',
          onPress: () => savePairedPrinter(null),
        },
      ]}
      footer={
        pairedPrinter && (
          <Button
            label={t`Test print`}
            icon="printer"
            onPress={() => sendTestPrint(pairedPrinter)}
          />
        )
      }
    >
      {testResult?.ok === true && (
        <Banner
          tone="success"
          title={t`Sent to the printer`}
          message={t`If nothing came out, check the paper and switch the printer from label mode to receipt mode.`}
        />
      )}
      {testResult?.ok === false && (
        <ProblemBanner
          problem={testResult.problem}
          onReturnFromSettings={() => setTestResult(null)}
        />
      )}
      {pairedPrinter && (
        <ListCard>
          <ListRow
            icon="printer"
            title={pairedPrinter.name}
            badge={<Badge label={t`Paired`} icon="check-circle" tone="success" />}
          />
          {!isChangingPrinter && (
            <ListRow
              icon="bluetooth"
              title={t`Pair another printer`}
              hasChevron
              onPress={() => setIsChangingPrinter(true)}
            />
          )}
        </ListCard>
      )}
      {(!pairedPrinter || isChangingPrinter) && <NearbyDevices onPaired={savePairedPrinter} />}
      <Card title={t`Paper width`} icon="paper-roll-outline">
        <ChoiceGroup
          label={t`Paper width`}
          layout="tiles"
          choices={[
            { value: '58', label: t`58 mm`, detail: t`Portable` },
            { value: '80', label: t`80 mm`, detail: t`Desktop` },
          ]}
          value={String(paperMm)}
          onChange={(value) => updateSettings({ paperMm: value === '80' ? 80 : 58 })}
        />
      </Card>
    </Screen>
  );
}
