import { useState, type ReactNode } from 'react';
import { AccountPanel } from './panels/account-panel';
import { CameraPanel } from './panels/camera-panel';
import { DevicePanel } from './panels/device-panel';
import { LinksPanel } from './panels/links-panel';
import { PrinterPanel } from './panels/printer-panel';
import { usePolledValue } from './use-polled-value';

interface PhoneStationProps {
  /** Also names the phone's storage, so each phone keeps its own databases. */
  name: string;
  /** The account that is signed in on the first visit. */
  initialEmail: string;
}

/** One phone and, beside it, the panels that control it. */
export function PhoneStation({ name, initialEmail }: PhoneStationProps): ReactNode {
  const [frame, setFrame] = useState<HTMLIFrameElement | null>(null);
  const phone = usePolledValue(() => frame?.contentWindow?.phone);

  return (
    <section className="station" aria-label={`Phone ${name}`}>
      <div className="panels">
        <h2>Phone {name}</h2>
        {phone && (
          <>
            <AccountPanel phone={phone} initialEmail={initialEmail} />
            <DevicePanel
              phone={phone}
              onRestart={() => frame?.contentWindow?.location.assign('/')}
            />
            <CameraPanel phone={phone} />
            <PrinterPanel phone={phone} />
            <LinksPanel phone={phone} />
          </>
        )}
      </div>
      <div className="phone">
        <iframe ref={setFrame} title={`Screen of phone ${name}`} src={`/?phone=${name}`} />
      </div>
    </section>
  );
}
