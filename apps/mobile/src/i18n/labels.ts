import type { ShippingPayment } from '@courier/domain/receipts/receipt';
import type { FailReason, ReceiptStatus, Relation } from '@courier/domain/status/status-event';
import type { Service } from '@courier/domain/tariffs/tariff';
import type { Role } from '@courier/domain/users/user';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const STATUS_LABELS: Record<ReceiptStatus, MessageDescriptor> = {
  created: msg({ message: 'Created', context: 'receipt status' }),
  picked_up: msg`Picked up`,
  at_origin: msg`At origin`,
  in_manifest: msg`In manifest`,
  in_transit: msg`In transit`,
  at_destination: msg`At destination`,
  out_for_delivery: msg({ message: 'Out for delivery', context: 'receipt status' }),
  delivered: msg`Delivered`,
  failed_attempt: msg`Failed attempt`,
  returned: msg({ message: 'Returned', context: 'receipt status' }),
  cancelled: msg`Cancelled`,
};

export const ROLE_LABELS: Record<Role, MessageDescriptor> = {
  agent: msg`Agent`,
  courier: msg`Courier`,
  supervisor: msg`Supervisor`,
};

export const SERVICE_LABELS: Record<Service, MessageDescriptor> = {
  regular: msg`Regular`,
  express: msg`Express`,
};

export const RELATION_LABELS: Record<Relation, MessageDescriptor> = {
  self: msg`Self`,
  family: msg`Family`,
  security: msg`Security`,
  other: msg`Other`,
};

export const FAIL_REASON_LABELS: Record<FailReason, MessageDescriptor> = {
  address_not_found: msg`Address not found`,
  recipient_absent: msg`Recipient absent`,
  refused: msg({ message: 'Refused', context: 'reason of a failed attempt' }),
  other: msg`Other`,
};

export const SHIPPING_PAYMENT_LABELS: Record<ShippingPayment, MessageDescriptor> = {
  cash: msg({ message: 'Cash', context: 'payment method' }),
  transfer: msg`Transfer`,
  qris: msg`QRIS`,
  recipient: msg`Recipient pays`,
};
