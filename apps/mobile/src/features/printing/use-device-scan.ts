import { useEffect, useState } from 'react';
import type { NearbyDevice, PrinterResult } from '../../platform/printer/printer-service';
import { useServices } from '../../services';

interface DeviceScan {
  devices: NearbyDevice[];
  /** Null while the scan runs. */
  result: PrinterResult | null;
  restartScan: () => void;
  stopScan: () => void;
}

/** Scans for Bluetooth devices once on mount, and again on each `restartScan`. */
export function useDeviceScan(): DeviceScan {
  const { printer } = useServices();
  const [devices, setDevices] = useState<NearbyDevice[]>([]);
  const [result, setResult] = useState<PrinterResult | null>(null);
  const isScanning = result === null;

  useEffect(() => {
    if (!isScanning) return;
    const abortController = new AbortController();
    void printer.scanDevices(setDevices, abortController.signal).then((scanResult) => {
      if (!abortController.signal.aborted) setResult(scanResult);
    });
    return () => abortController.abort();
  }, [printer, isScanning]);

  return {
    devices,
    result,
    restartScan: () => {
      setDevices([]);
      setResult(null);
    },
    stopScan: () => setResult({ ok: true }),
  };
}
