import type { Language } from '@courier/domain/users/user';
import type { ReactNode } from 'react';
import { FormattersProvider, type FormattersProviderProps } from '../i18n/formatters-context';
import { LanguageProvider } from '../i18n/language-provider';
import { SYSTEM_CLOCK } from '../platform/system-clock';
import { FooterLockProvider } from './footer-lock';
import { SnackbarProvider } from './snackbar';
import { ThemeProvider } from './theme-provider';

interface UiProvidersProps extends Partial<FormattersProviderProps> {
  language: Language;
}

export function UiProviders({
  language,
  timeZone = 'WIB',
  clock = SYSTEM_CLOCK,
  children,
}: UiProvidersProps): ReactNode {
  return (
    <LanguageProvider language={language}>
      <FormattersProvider timeZone={timeZone} clock={clock}>
        <ThemeProvider>
          <SnackbarProvider>
            <FooterLockProvider>{children}</FooterLockProvider>
          </SnackbarProvider>
        </ThemeProvider>
      </FormattersProvider>
    </LanguageProvider>
  );
}
