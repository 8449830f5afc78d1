/** Every refusal code with its HTTP status and its API message. The app translates the code. */
export const REFUSALS = {
  invalid_input: [400, 'The request has invalid fields.'],
  unknown_command: [400, 'The command name or version is not supported.'],
  invalid_credentials: [401, 'The email or password is wrong.'],
  unauthenticated: [401, 'The token is missing, expired or revoked.'],
  account_deactivated: [403, 'The account is deactivated.'],
  no_branch: [403, 'Account not assigned to a branch'],
  not_permitted: [403, "The user's role or branch does not permit this action."],
  not_found: [404, 'The resource does not exist.'],
  id_in_use: [409, 'The id belongs to another record.'],
  epoch_changed: [409, 'The database was restored. Resend acknowledged commands first.'],
  limit_exceeded: [413, 'The request exceeds a size limit.'],
  rate_limited: [429, 'Too many requests.'],

  number_invalid: [400, 'The number has a wrong format or check digit.'],
  number_not_reserved: [422, "The number is outside the branch's reserved blocks."],
  number_taken: [409, 'The number belongs to another record.'],
  numbers_exhausted: [409, 'No reserved number is left.'],

  receipt_not_found: [404, 'The receipt does not exist.'],
  other_branch: [403, 'The record belongs to another branch.'],
  no_tariff: [422, 'No tariff for this destination'],
  price_mismatch: [422, 'The costs differ from those computed from the tariff.'],
  edit_conflict: [409, 'baseVersion is stale or the receipt status is not created.'],
  illegal_step: [409, 'The receipt status does not allow this step.'],
  receipt_cancelled: [409, 'The receipt is cancelled.'],
  attempts_exhausted: [409, 'The receipt has 3 failed attempts and can only be returned.'],
  attempts_remaining: [409, 'A receipt is returned only after 3 failed attempts.'],
  user_not_in_branch: [422, 'The named user is not an active member of the branch.'],
  branch_not_found: [404, 'The branch does not exist.'],

  manifest_not_found: [404, 'The manifest does not exist.'],
  manifest_not_open: [409, 'The manifest status is not open.'],
  manifest_not_closed: [409, 'The manifest status is not closed.'],
  manifest_not_departed: [409, 'The manifest has not departed.'],
  manifest_departed: [409, 'The manifest has already departed.'],
  manifest_empty: [409, 'The manifest has no receipts.'],
  manifest_not_empty: [409, 'The manifest has receipts.'],
  manifest_full: [409, 'The manifest has reached its limit of 2,000 receipts.'],
  wrong_destination: [422, 'The receipt is bound for another branch.'],
  no_destination_branch: [422, "No branch covers the receipt's destination city."],
  in_other_manifest: [409, 'The receipt is in another manifest.'],
  not_in_manifest: [409, 'The receipt is not in the manifest.'],
  unlisted_arrival: [
    409,
    'The receipt is on no departed manifest; its arrival needs confirmation.',
  ],

  branch_code_taken: [409, 'The branch code is in use.'],
  email_taken: [409, 'The email address belongs to another user.'],
  city_covered_elsewhere: [409, 'Another branch delivers to the city.'],

  pickup_not_found: [404, 'The pickup does not exist.'],
} as const satisfies Record<string, readonly [httpStatus: number, message: string]>;

export type RefusalCode = keyof typeof REFUSALS;
