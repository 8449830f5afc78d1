import { Root } from '@courier/mobile/src/root';
import type { Services } from '@courier/mobile/src/services';
import type { ReactNode } from 'react';
import { flushSync } from 'react-dom';
import { createStore, useStore } from 'zustand';
import { openPhoneStorage } from './phone-storage';
import { createPreviewPhone } from './preview-phone';
import { createSqliteStandIn } from './stand-ins/sqlite';

declare global {
  interface Window {
    /** Lets the browser tests get a new phone without loading the page again. */
    preview?: { startPhone: typeof startPhone; discardPhone: typeof discardPhone };
  }
}

const sqlite = createSqliteStandIn(openPhoneStorage().phoneName);
const servicesStore = createStore<Services | null>(() => null);

interface PhoneOptions {
  /** With these, the phone signs in before the first render. */
  credentials?: { email: string; password: string };
  /** Whether the phone's databases survive a page reload. */
  isPersistent: boolean;
}

/** Launches the app on new stand-ins. */
export async function startPhone({ credentials, isPersistent }: PhoneOptions): Promise<void> {
  const { services, controls } = createPreviewPhone(sqlite, isPersistent);
  window.phone = controls;
  if (credentials) await controls.session.signIn(credentials.email, credentials.password);
  servicesStore.setState(services, true);
}

/** Unmounts the app, closes its client and deletes its databases. */
export async function discardPhone(): Promise<void> {
  const client = await servicesStore.getState()?.loadClient();
  flushSync(() => servicesStore.setState(null, true));
  window.phone?.network.setOnline(false);
  await client?.close();
  await sqlite.deleteDatabases();
}

export function PreviewApp(): ReactNode {
  const services = useStore(servicesStore);
  return services && <Root services={services} />;
}
