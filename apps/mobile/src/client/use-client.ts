import type { Client } from '@courier/client/client';
import { createContext } from 'react';
import { useRequiredContext } from '../ui/use-required-context';

export const ClientContext = createContext<Client | null>(null);

export function useClient(): Client {
  return useRequiredContext(ClientContext, 'RootLayout');
}
