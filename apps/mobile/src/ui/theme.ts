import { createContext, use } from 'react';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;
export const RADIUS = { field: 8, button: 14, card: 16, sheet: 24, round: 999 } as const;
export const TOUCH_TARGET_SIZE = 48;

export type Tone = 'neutral' | 'brand' | 'waiting' | 'success' | 'problem';

export interface Colors {
  brand: string;
  onBrand: string;
  /** The large header of Today and of Sign-in. */
  hero: string;
  onHero: string;
  onHeroSecondary: string;
  background: string;
  card: string;
  border: string;
  /** The outline of a control, with a contrast of at least 3 against `card`. */
  outline: string;
  text: string;
  secondaryText: string;
  backdrop: string;
  tones: Record<Tone, { text: string; background: string }>;
}

export const LIGHT_COLORS: Colors = {
  brand: '#12439b',
  onBrand: '#ffffff',
  hero: '#12439b',
  onHero: '#ffffff',
  onHeroSecondary: '#cfdcf7',
  background: '#f3f5f8',
  card: '#ffffff',
  border: '#dfe4ea',
  outline: '#7f8c9a',
  text: '#14202b',
  secondaryText: '#4d5b69',
  backdrop: '#14202b80',
  tones: {
    neutral: { text: '#3a4754', background: '#e6eaef' },
    brand: { text: '#12439b', background: '#e2ebfd' },
    waiting: { text: '#6b4700', background: '#ffefcc' },
    success: { text: '#146c37', background: '#dcf3e3' },
    problem: { text: '#a8231b', background: '#fde4e1' },
  },
};

export const DARK_COLORS: Colors = {
  brand: '#aec6ff',
  onBrand: '#0a2557',
  hero: '#1d3563',
  onHero: '#ffffff',
  onHeroSecondary: '#cfdcf7',
  background: '#0f151c',
  card: '#19222c',
  border: '#2b3744',
  outline: '#718091',
  text: '#e7edf4',
  secondaryText: '#a7b4c2',
  backdrop: '#000000a6',
  tones: {
    neutral: { text: '#c9d3de', background: '#2b3744' },
    brand: { text: '#aec6ff', background: '#1d3563' },
    waiting: { text: '#ffd98a', background: '#43320b' },
    success: { text: '#93dfae', background: '#143d24' },
    problem: { text: '#ffb4ab', background: '#521c18' },
  },
};

/** A context, because `useColorScheme` adds one `Appearance` listener for each calling component. */
export const ColorsContext = createContext(LIGHT_COLORS);

export function useColors(): Colors {
  return use(ColorsContext);
}
