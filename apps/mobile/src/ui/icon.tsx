import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import type { ReactNode } from 'react';
import { useColors, type Tone } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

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
  return (
    <MaterialCommunityIcons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />
  );
}
