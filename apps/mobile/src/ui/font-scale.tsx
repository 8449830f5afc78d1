import { createContext, use, type PropsWithChildren, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

export const MAX_FONT_SCALE = 2;
export const MAX_PINNED_FONT_SCALE = 1.3;

/** The limit on the system's font scale for the text beneath the provider. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** Limits the text size in a part that does not scroll, so that it leaves room for the content. */
export function PinnedContent({ children }: PropsWithChildren): ReactNode {
  return <MaxFontScaleContext value={MAX_PINNED_FONT_SCALE}>{children}</MaxFontScaleContext>;
}

/** Returns the system's font scale within the limit of the calling component. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, use(MaxFontScaleContext));
}
