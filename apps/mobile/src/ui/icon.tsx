import createIconSet from '@expo/vector-icons/createIconSet';
import iconFont from '@mdi/font/fonts/materialdesignicons-webfont.ttf';
import type { ReactNode } from 'react';
import { ICON_GLYPHS } from './icon-glyphs';
import { useColors, type Tone } from './theme';

export type IconName = keyof typeof ICON_GLYPHS;

const MaterialIcon = createIconSet(ICON_GLYPHS, 'material-design-icons', iconFont);

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** A decorative icon, hidden from screen readers. */
export function Icon({ name, size = 22, tone = 'neutral', color }: IconProps): ReactNode {
  const { tones } = useColors();
  return <MaterialIcon aria-hidden name={name} size={size} color={color ?? tones[tone].text} />;
}
