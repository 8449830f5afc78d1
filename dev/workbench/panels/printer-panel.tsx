import { mdiPrinterPos } from '@mdi/js';
import { useEffect, useRef, type ReactNode } from 'react';
import { Panel, Switch, type PanelProps } from '../controls';
import { usePolledValue } from '../use-polled-value';
import { PrintedSheet } from './printed-sheet';

/** Inside the barcode of the next document. */
const LINK_DROP_BYTE_COUNT = 1500;
const MAX_VISIBLE_SHEETS = 10;

export function PrinterPanel({ phone }: PanelProps): ReactNode {
  const { device, bluetooth } = phone.printer;
  const isOn = usePolledValue(() => device.isOn);
  const isWide = usePolledValue(() => device.model.paperMm === 80);
  const dropsLink = usePolledValue(() => device.bytesUntilLinkDrop !== null);
  const isBluetoothOn = usePolledValue(() => bluetooth.state === 'PoweredOn');
  const isPermitted = usePolledValue(() => bluetooth.isPermitted);
  const lastFault = usePolledValue(() => device.faults.at(-1));
  const sheetCount = usePolledValue(() => device.sheets.length);
  const trayRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    trayRef.current?.scrollTo({ top: 0 });
    trayRef.current?.scrollIntoView({ block: 'nearest' });
  }, [sheetCount]);

  return (
    <Panel title={`Printer ${device.model.name}`} icon={mdiPrinterPos}>
      <Switch label="Power" isOn={isOn} onChange={(value) => device.setPower(value)} />
      <Switch
        label="80 mm paper"
        isOn={isWide}
        onChange={(value) => device.loadPaper(value ? 80 : 58)}
      />
      <Switch
        label="Drop the link mid-job"
        isOn={dropsLink}
        onChange={(value) => device.scheduleLinkDrop(value ? LINK_DROP_BYTE_COUNT : null)}
      />
      <Switch
        label="Bluetooth"
        isOn={isBluetoothOn}
        onChange={(value) => (bluetooth.state = value ? 'PoweredOn' : 'PoweredOff')}
      />
      <Switch
        label="Bluetooth permission"
        isOn={isPermitted}
        onChange={(value) => (bluetooth.isPermitted = value)}
      />
      {lastFault && <p role="alert">Last fault: {lastFault}</p>}
      {sheetCount === 0 ? (
        <p className="hint">Pair it under More › Printer. What it prints appears here.</p>
      ) : (
        <div ref={trayRef} className="paper-tray">
          {device.sheets
            .map((sheet, index) => <PrintedSheet key={index} sheet={sheet} />)
            .slice(-MAX_VISIBLE_SHEETS)
            .reverse()}
        </div>
      )}
    </Panel>
  );
}
