import type { Language } from '@courier/domain/users/user';
import type { Messages } from '@lingui/core';
import { catalogFiles } from './catalog-files';

/** Merges the `language` catalogs of all directories. */
export function loadMessages(language: Language): Messages {
  const messages: Messages = {};
  for (const path of catalogFiles.keys().filter((key) => key.endsWith(`/${language}.po`))) {
    Object.assign(messages, catalogFiles<{ messages: Messages }>(path).messages);
  }
  return messages;
}
