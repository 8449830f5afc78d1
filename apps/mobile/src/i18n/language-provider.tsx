// Hermes has no Intl.PluralRules.
import '@formatjs/intl-pluralrules/polyfill-force.js';
import '@formatjs/intl-pluralrules/locale-data/en.js';
import '@formatjs/intl-pluralrules/locale-data/id.js';
import type { Language } from '@courier/domain/users/user';
import { setupI18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { createContext, useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { useRequiredContext } from '../ui/use-required-context';
import { loadMessages } from './catalogs';

const LanguageContext = createContext<Language | null>(null);

export function LanguageProvider({
  language,
  children,
}: PropsWithChildren<{ language: Language }>): ReactNode {
  const i18n = useMemo(
    () => setupI18n({ locale: language, messages: { [language]: loadMessages(language) } }),
    [language],
  );
  return (
    <LanguageContext value={language}>
      <I18nProvider i18n={i18n}>{children}</I18nProvider>
    </LanguageContext>
  );
}

export function useLanguage(): Language {
  return useRequiredContext(LanguageContext, 'LanguageProvider');
}
