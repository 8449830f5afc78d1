import type { RefusalCode } from '@courier/domain/refusals/refusal-codes';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

/** A function receives the refusal's `details`. */
export type RefusalMessage =
  MessageDescriptor | ((details: Record<string, string>) => MessageDescriptor);

export const REFUSAL_MESSAGES: Record<RefusalCode, RefusalMessage> = {
  invalid_input: msg`Some details are not valid. Check them and try again.`,
  unknown_command: msg`The server does not support this action. Update the app.`,
  invalid_credentials: msg`Wrong email or password`,
  unauthenticated: msg`Your session has ended. Sign in again.`,
  account_deactivated: msg`This account is deactivated. Ask your supervisor.`,
  no_branch: msg`Account not assigned to a branch`,
  not_permitted: msg`Your role or branch does not allow this. Ask your supervisor.`,
  not_found: msg`This record was not found.`,
  id_in_use: msg`This was already saved.`,
  epoch_changed: msg`The server was restored. Sync, then try again.`,
  limit_exceeded: msg`This is too large to send.`,
  rate_limited: msg`Too many attempts. Wait a few minutes, then try again.`,

  number_invalid: msg`This number looks mistyped`,
  number_not_reserved: msg`This number was not reserved for your branch.`,
  number_taken: msg`This number is already in use.`,
  numbers_exhausted: msg`Connect to sync before creating more receipts`,
  manifest_codes_exhausted: msg`Connect to sync before creating more manifests`,

  receipt_not_found: msg`This receipt was not found.`,
  other_branch: msg`This belongs to another branch.`,
  no_tariff: msg`No tariff for this destination`,
  price_mismatch: msg`The price does not match the tariff. Check it and save again.`,
  edit_conflict: msg`Someone else changed this first.`,
  illegal_step: ({ status = '' }) =>
    status
      ? msg`Not possible at status “${status}”.`
      : msg`The parcel's status does not allow this step.`,
  receipt_cancelled: msg`This receipt is cancelled.`,
  attempts_exhausted: msg`After 3 failed attempts this parcel can only be returned.`,
  attempts_remaining: msg`A parcel is returned only after 3 failed attempts.`,
  user_not_in_branch: msg`That person is not active at this branch. Choose someone else.`,
  branch_not_found: msg`This branch was not found.`,

  manifest_not_found: msg`This manifest was not found.`,
  manifest_not_open: msg`This manifest is no longer open.`,
  manifest_not_closed: msg`Close the manifest first.`,
  manifest_not_departed: msg`This manifest has not departed yet.`,
  manifest_departed: msg`This manifest has already departed.`,
  manifest_empty: msg`Add at least one parcel first.`,
  manifest_not_empty: msg`Remove its parcels first.`,
  manifest_full: msg`A manifest holds at most 2,000 receipts. Create another one.`,
  wrong_destination: ({ destinationCity = '' }) =>
    msg`Wrong destination: this parcel goes to ${destinationCity}.`,
  no_destination_branch: ({ destinationCity = '' }) =>
    msg`No branch delivers to ${destinationCity} yet.`,
  in_other_manifest: ({ manifestCode = '' }) => msg`Already in manifest ${manifestCode}.`,
  not_in_manifest: msg`This parcel is not in this manifest.`,
  unlisted_arrival: msg`This parcel is on no departed manifest.`,

  branch_code_taken: msg`That branch code is already in use`,
  email_taken: msg`Another user already has this email`,
  last_supervisor: msg`A branch needs an active supervisor. Make someone else a supervisor first.`,
  import_file_too_large: msg`This file is over 5 MB. Split it and import each part.`,
  import_too_many_rows: msg`This file has over 20,000 rows. Split it and import each part.`,
  import_too_many_columns: msg`This file has over 256 columns. Copy the price list into a new file.`,
  import_workbook_too_large: msg`This workbook is too large once opened. Copy the price list into a new file.`,
  import_unreadable: msg`This file cannot be read. Save it as XLSX or CSV UTF-8, without a password.`,
  import_unclosed_quote: ({ rowNumber = '' }) =>
    msg`Row ${rowNumber} has a quotation mark that is not closed. Correct it and try again.`,
  import_empty: msg`There are no rows of prices to read.`,
  city_covered_elsewhere: msg`Another branch already delivers to this city`,
  own_handover: msg`Someone else must count your handover`,
  handover_counted: msg`This handover has already been counted`,
  day_closed: msg`This day has already been closed`,
  payout_not_due: msg`One of these parcels is already paid out or no longer delivered. Check the list again.`,
  payout_amount_changed: msg`The COD of these parcels has changed. Check the list again.`,
  payout_senders_differ: msg`A payout is for one sender only`,

  pickup_not_found: msg`This pickup was not found.`,
  pickup_cancelled: msg`This pickup was cancelled.`,
  pickup_completed: msg`This pickup is already complete.`,
  pickup_unassigned: msg`Assign a courier first.`,
  pickup_empty: msg`Create or scan at least one receipt first.`,
  pickup_full: msg`A pickup holds at most 2,000 receipts. Request another one.`,
  in_other_pickup: ({ senderName = '' }) => msg`Already in the pickup from ${senderName}.`,
  not_in_pickup: msg`This parcel is not in this pickup.`,
  not_a_courier: msg`That person is not a courier. Choose someone else.`,

  parcel_moved: msg`This parcel has moved since then. Check its timeline.`,
  parcel_handed_back: msg`This parcel was handed back to its sender.`,
  not_voidable: msg`Undo this parcel's return first.`,
  not_returnable: msg`This parcel cannot be sent back on a return receipt.`,
  return_exists: msg`This parcel already has a return receipt.`,
  needed_by_proof: msg`This receipt has unsent proof of delivery. Retry or correct it instead.`,
  return_not_editable: msg`A return receipt cannot be edited. Cancel it and create another.`,
};
