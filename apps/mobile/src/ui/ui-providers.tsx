import type { TimeZone } from '@courier/domain/time/branch-time';
import type { Language } from '@courier/domain/users/user';
import type { PropsWithChildren, ReactNode } from 'react';
import { FormattersProvider } from '../i18n/formatters-context';
import { LanguageProvider } from '../i18n/language-provider';
import { SnackbarProvider } from './snackbar';
import { ThemeProvider } from './theme-provider';

interface UiProvidersProps extends PropsWithChildren {
  language: Language;
  timeZone?: TimeZone;
}

export function UiProviders({ language, timeZone = 'WIB', children }: UiProvidersProps): ReactNode {
  return (
    <LanguageProvider language={language}>
      <FormattersProvider timeZone={timeZone}>
        <ThemeProvider>
          <SnackbarProvider>{children}</SnackbarProvider>
        </ThemeProvider>
      </FormattersProvider>
    </LanguageProvider>
  );
}
