import { msg } from '@lingui/core/macro';

/** Both parties have the same controls, so their accessible names include the party. */
export const PARTY_LABELS = {
  sender: {
    title: msg`Sender`,
    phone: msg`Sender phone`,
    name: msg`Sender name`,
    address: msg`Sender address`,
    paste: msg`Paste sender`,
  },
  recipient: {
    title: msg`Recipient`,
    phone: msg`Recipient phone`,
    name: msg`Recipient name`,
    address: msg`Recipient address`,
    paste: msg`Paste recipient`,
  },
};
