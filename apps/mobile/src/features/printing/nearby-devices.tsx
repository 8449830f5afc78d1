import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { NearbyDevice, PrinterProblem } from '../../platform/printer/printer-service';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ListCard, Section } from '../../ui/card';
import { ListRow } from '../../ui/list-row';
import type { PairedPrinter } from './printer-settings';
import { ProblemBanner } from './problem-banner';
import { useDeviceScan } from './use-device-scan';

/** Scans while mounted. `onPaired` receives a device once it has proved to be a printer. */
export function NearbyDevices({
  onPaired,
}: {
  onPaired: (pairedPrinter: PairedPrinter) => Promise<void>;
}): ReactNode {
  const { t } = useLingui();
  const { printer } = useServices();
  const { devices, result, restartScan, stopScan } = useDeviceScan();
  const [connectingDeviceId, setConnectingDeviceId] = useState<string | null>(null);
  const [pairingProblem, setPairingProblem] = useState<PrinterProblem | null>(null);
  const problem = result?.ok === false ? result.problem : pairingProblem;
  const hasNoPrinter = result?.ok && !devices.some((device) => device.isLikelyPrinter);

  function searchAgain(): void {
    setPairingProblem(null);
    restartScan();
  }

  async function pairDevice({ deviceId, name }: NearbyDevice): Promise<void> {
    if (connectingDeviceId) return;
    // Connecting is unreliable on Android while a scan runs.
    stopScan();
    setPairingProblem(null);
    setConnectingDeviceId(deviceId);
    const connection = await printer
      .connectPrinter(deviceId)
      .finally(() => setConnectingDeviceId(null));
    if (connection.ok) await onPaired({ deviceId, name });
    else setPairingProblem(connection.problem);
  }

  function describeDevice({ deviceId, isLikelyPrinter }: NearbyDevice): string {
    if (deviceId === connectingDeviceId) return t`Connecting…`;
    return isLikelyPrinter ? t`Tap to pair` : t`May not be a printer`;
  }

  return (
    <Section title={t`Nearby devices`}>
      {problem && <ProblemBanner problem={problem} onReturnFromSettings={searchAgain} />}
      {devices.length > 0 && (
        <ListCard>
          {devices.map((device) => (
            <ListRow
              key={device.deviceId}
              icon={device.isLikelyPrinter ? 'printer-outline' : 'bluetooth'}
              title={device.name}
              detail={describeDevice(device)}
              hasChevron
              onPress={() => pairDevice(device)}
            />
          ))}
        </ListCard>
      )}
      {hasNoPrinter && !problem && !connectingDeviceId && (
        <Banner
          tone="waiting"
          title={t`No printer found`}
          message={t`Switch the printer on and disconnect it from other phones. A printer with only Bluetooth Classic never appears here: it needs Bluetooth LE (4.0).`}
        />
      )}
      <Button
        label={result ? t`Search again` : t`Searching…`}
        icon="magnify"
        variant="tonal"
        isBusy={!result}
        isDisabled={connectingDeviceId !== null}
        onPress={searchAgain}
      />
    </Section>
  );
}
