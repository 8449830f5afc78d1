import type { Client } from '@courier/client/client';
import { defineSetting } from '@courier/client/database/settings';
import { queryRecord } from '@courier/client/records/record-queries';
import type { Account } from '@courier/client/session/account';
import type { Language } from '@courier/domain/users/user';
import { useEffect, useState } from 'react';
import { useServices } from '../../services';

/** The language last chosen on this phone, by any user. */
export const CHOSEN_LANGUAGE = defineSetting<Language>('language');

/**
 * Returns the user's language, or else the one chosen on this phone, or else the device's.
 * It is undefined until the phone's choice has been read.
 */
export function useSessionLanguage(
  client: Client,
  account: Account | undefined,
): Language | undefined {
  const { getDeviceLanguage, reportError } = useServices();
  const [phoneLanguage, setPhoneLanguage] = useState<Language>();
  const [storedUser, setStoredUser] = useState<{ id: string; language: Language | null } | null>(
    null,
  );

  useEffect(
    () =>
      client.device.database.watch(
        CHOSEN_LANGUAGE,
        (language) => setPhoneLanguage(language ?? getDeviceLanguage()),
        reportError,
      ),
    [client, getDeviceLanguage, reportError],
  );
  useEffect(
    () =>
      account?.database.watch(queryRecord('user', account.actor.id), setStoredUser, reportError),
    [account, reportError],
  );

  // The cached profile applies until the user's record has been read.
  const user = storedUser?.id === account?.actor.id ? storedUser : account?.profile;
  return user?.language ?? phoneLanguage;
}
