import boldUrl from '@fontsource/roboto/files/roboto-latin-700-normal.woff2';
import mediumUrl from '@fontsource/roboto/files/roboto-latin-500-normal.woff2';
import regularUrl from '@fontsource/roboto/files/roboto-latin-400-normal.woff2';

const FONT_URLS = { 400: regularUrl, 500: mediumUrl, 700: boldUrl };

/** Registers Android's system typeface with the page. */
export function registerRobotoFonts(): void {
  for (const [weight, url] of Object.entries(FONT_URLS)) {
    document.fonts.add(new FontFace('Roboto', `url("${url}")`, { weight }));
  }
}
