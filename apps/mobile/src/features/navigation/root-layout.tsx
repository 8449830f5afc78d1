import type { Client } from '@courier/client/client';
import { watchSyncFailures } from '@courier/client/sync/failure-reports';
import { Stack } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ClientContext } from '../../client/use-client';
import { useServices } from '../../services';
import { DoubleTapCover } from '../../ui/double-tap-guard';
import { useColors } from '../../ui/theme';
import { UiProviders } from '../../ui/ui-providers';
import { useSessionLanguage } from '../language/use-session-language';
import { PrintProvider } from '../printing/print-provider';
import { SessionGate } from '../session/session-gate';
import { ErrorBoundary, ErrorScreen } from './error-boundary';
import { SplashScreen } from './splash-screen';

export function RootLayout(): ReactNode {
  const { loadClient, getDeviceLanguage, reportError } = useServices();
  const [client, setClient] = useState<Client>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    loadClient().then(setClient, (error: unknown) => {
      reportError(error);
      setHasFailed(true);
    });
  }, [hasFailed, loadClient, reportError]);

  if (hasFailed) {
    return (
      <UiProviders language={getDeviceLanguage()}>
        <ErrorScreen onRetry={() => setHasFailed(false)} />
      </UiProviders>
    );
  }
  return client ? <SessionLayout client={client} /> : <SplashScreen />;
}

function SessionLayout({ client }: { client: Client }): ReactNode {
  const { reportError, setReportedRole } = useServices();
  const colors = useColors();
  const session = useStore(client.session);
  const account = session.status === 'signed_in' ? session.account : undefined;
  const language = useSessionLanguage(client, account);
  const role = account?.actor.role ?? null;

  useEffect(() => {
    setReportedRole(role);
  }, [setReportedRole, role]);

  useEffect(() => account && watchSyncFailures(account, reportError), [account, reportError]);

  if (!language) return <SplashScreen />;
  return (
    <ClientContext value={client}>
      <UiProviders
        language={language}
        timeZone={account?.branch.timeZone}
        clock={client.device.serverClock}
      >
        <ErrorBoundary onError={reportError}>
          <SessionGate session={session}>
            <PrintProvider>
              <Stack
                screenOptions={{
                  headerShown: false,
                  contentStyle: { backgroundColor: colors.background },
                }}
              />
            </PrintProvider>
          </SessionGate>
        </ErrorBoundary>
        <DoubleTapCover />
      </UiProviders>
    </ClientContext>
  );
}
