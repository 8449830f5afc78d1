import type { Language } from '@courier/domain/users/user';
import type { Locale } from 'expo-localization';

interface Localization {
  getLocales: () => Pick<Locale, 'languageCode' | 'regionCode'>[];
}

/** Returns the first of the device's preferred languages that the app has. */
export function getDeviceLanguage(localization: Localization): Language {
  const locales = localization.getLocales();
  for (const { languageCode } of locales) {
    // Older versions of Android report Indonesian by its obsolete ISO 639 code.
    if (languageCode === 'id' || languageCode === 'in') return 'id';
    if (languageCode === 'en') return 'en';
  }
  // A regional language, such as Javanese or Sundanese.
  return locales.some(({ regionCode }) => regionCode === 'ID') ? 'id' : 'en';
}
