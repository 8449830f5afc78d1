import { DIRECTIONS, type ReceiptFilter } from '@courier/client/receipts/receipt-list';
import { RECEIPT_STATUSES } from '@courier/domain/status/status-event';
import { dateField } from '@courier/domain/validation/fields';
import { router, useLocalSearchParams } from 'expo-router';
import * as z from 'zod';
import { useFormatters } from '../../../i18n/formatters-context';

const filterParamsSchema = z.object({
  status: z.enum(RECEIPT_STATUSES).optional().catch(undefined),
  date: z.literal('today').or(dateField).optional().catch(undefined),
  direction: z.enum(DIRECTIONS).optional().catch(undefined),
});

/** Changes the given filters and keeps the others. An undefined value removes its filter. */
export function setRouteFilter(params: z.output<typeof filterParamsSchema>): void {
  router.setParams(params);
}

/** The filters are route params, so that another screen can link to a filtered list. */
export function useRouteFilter(): ReceiptFilter {
  const { today } = useFormatters();
  const { status, date, direction } = filterParamsSchema.parse(useLocalSearchParams());
  return { status, direction, date: date === 'today' ? today : date };
}
