import type { OutcomeKind } from '@courier/domain/delivery/outcome-fields';
import { router } from 'expo-router';

export function openOutcomeForm(kind: OutcomeKind, receipts: readonly { id: string }[]): void {
  const receiptIds = receipts.map(({ id }) => id).join();
  router.navigate({ pathname: '/delivery/outcome', params: { kind, receiptIds } });
}
