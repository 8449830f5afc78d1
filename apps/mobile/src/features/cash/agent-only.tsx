import { Redirect } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { useCountsCash } from './use-cash-holders';

/** Sends a courier who followed a link to the branch's money to their own cash instead. */
export function AgentOnly({ children }: PropsWithChildren): ReactNode {
  return useCountsCash() ? children : <Redirect href="/cash" />;
}
