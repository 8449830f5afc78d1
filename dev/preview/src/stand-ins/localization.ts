/** Answers for expo-localization with the browser's preferred languages. */
export const BROWSER_LOCALIZATION = {
  getLocales: () =>
    navigator.languages.map((tag) => {
      const [languageCode = null, regionCode = null] = tag.split('-');
      return { languageCode, regionCode };
    }),
};
