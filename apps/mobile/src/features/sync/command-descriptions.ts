import type { CommandName, ParsedInput } from '@courier/domain/commands/registry';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Formatters } from '../../i18n/formatters';
import { MARK_ACTION_LABELS } from '../exceptions/remark-labels';

type Description<Name extends CommandName> =
  MessageDescriptor | ((input: ParsedInput<Name>, formatters: Formatters) => MessageDescriptor);

/** The sync log shows the receipt, manifest or pickup beside each description. */
const COMMAND_DESCRIPTIONS: { [Name in CommandName]: Description<Name> } = {
  'receipt.create': ({ fields: { recipientName } }) => msg`New receipt for ${recipientName}`,
  'receipt.createReturn': msg`Create return receipt`,
  'receipt.edit': msg`Edit receipt`,
  'receipt.cancel': msg`Cancel receipt`,
  'receipt.pickUp': msg`Parcel picked up`,
  'receipt.receive': msg`Parcel received at the counter`,

  'pickup.request': msg`Request pickup`,
  'pickup.edit': msg`Edit pickup`,
  'pickup.assign': msg`Assign pickup`,
  'pickup.start': msg`Start pickup`,
  'pickup.attachReceipt': msg`Attach receipt to pickup`,
  'pickup.detachReceipt': msg`Remove receipt from pickup`,
  'pickup.complete': msg`Complete pickup`,
  'pickup.cancel': msg`Cancel pickup`,

  'manifest.create': msg`New manifest`,
  'manifest.addReceipt': msg`Add to manifest`,
  'manifest.removeReceipt': msg`Remove from manifest`,
  'manifest.close': msg`Close manifest`,
  'manifest.reopen': msg`Reopen manifest`,
  'manifest.delete': msg`Delete manifest`,
  'manifest.depart': msg`Manifest departed`,
  'manifest.scanArrival': msg`Arrival scan`,
  'manifest.arrive': msg`Manifest arrived`,

  'delivery.start': msg`Parcel taken out for delivery`,
  'delivery.deliver': ({ recipientReceivedBy }) => msg`Delivered to ${recipientReceivedBy}`,
  'delivery.fail': msg`Failed attempt`,
  'delivery.return': msg`Return to sender`,

  'remark.addNote': msg`Add note`,
  'remark.markParcel': ({ kind }) => MARK_ACTION_LABELS[kind],
  'remark.reinstateParcel': msg`Resume shipment`,
  'remark.recordFollowUp': msg`Record follow-up`,
  'remark.voidOutcome': msg`Void outcome`,

  'cash.recordPayment': ({ amount }, { formatMoney }) => {
    const money = formatMoney(Math.abs(amount));
    return amount < 0 ? msg`Shipping refund of ${money}` : msg`Shipping payment of ${money}`;
  },
  'cash.recordCollection': ({ amount }, { formatMoney }) => {
    const money = formatMoney(amount);
    return msg`${money} collected on delivery`;
  },
  'cash.declareHandover': ({ declaredAmount }, { formatMoney }) => {
    const money = formatMoney(declaredAmount);
    return msg`Cash handover of ${money}`;
  },
  'cash.countHandover': ({ countedAmount }, { formatMoney }) => {
    const money = formatMoney(countedAmount);
    return msg`Cash handover counted as ${money}`;
  },
  'cash.withdrawHandover': msg`Withdraw cash handover`,
  'cash.correct': msg`Cash correction`,
  'cash.recordDeposit': msg`Bank deposit`,
  'cash.recordRepayment': msg`Shortage repaid`,
  'cash.closeDay': msg`Daily cash closing`,
  'cash.settleHandover': msg`Disputed handover settled`,
  'cash.recoverPayout': msg`COD payout settled after a void`,
  'cash.payOut': msg`COD payout`,

  'print.recordLabel': msg`Label sent to the printer`,
  'print.recordReceipt': msg`Receipt sent to the printer`,
  'print.recordSheet': msg`Handover sheet sent to the printer`,

  'tariff.set': ({ fields: { destinationCity } }) => msg`Set the tariff to ${destinationCity}`,
  'tariff.retire': msg`Remove tariff`,
  'coverage.add': ({ city }) => msg`Start delivering to ${city}`,
  'coverage.remove': ({ city }) => msg`Stop delivering to ${city}`,
  'user.setLanguage': msg`Change language`,
};

export function describeCommand<Name extends CommandName>(
  { name, input }: { name: Name; input: ParsedInput<Name> },
  formatters: Formatters,
): MessageDescriptor {
  const description: Description<Name> = COMMAND_DESCRIPTIONS[name];
  return typeof description === 'function' ? description(input, formatters) : description;
}
