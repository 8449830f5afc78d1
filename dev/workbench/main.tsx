import { mdiPackageVariantClosed } from '@mdi/js';
import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import { getSampleEmail } from '../sample-company/sample-accounts';
import { Icon } from './controls';
import { PhoneStation } from './phone-station';

function Workbench(): ReactNode {
  return (
    <>
      <header className="page-header">
        <span className="logo">
          <Icon path={mdiPackageVariantClosed} />
        </span>
        <h1>Courier Delivery Operations</h1>
        <p>
          Switch phone A offline, write a receipt to Kota Bandung, reconnect, and see it reach phone
          B.
        </p>
        <nav>
          <a href="/" target="_blank">
            One phone
          </a>
          <a href="/track" target="_blank">
            Tracking page
          </a>
          <a href="/api/openapi.json" target="_blank">
            API
          </a>
        </nav>
      </header>
      <main>
        <PhoneStation name="A" initialEmail={getSampleEmail('agent', 'JKT')} />
        <PhoneStation name="B" initialEmail={getSampleEmail('courier', 'BDO')} />
      </main>
    </>
  );
}

createRoot(document.getElementById('root') as HTMLElement).render(<Workbench />);
