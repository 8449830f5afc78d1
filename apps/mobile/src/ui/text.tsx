import { use, type ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { DefaultTheme } from 'react-native-paper';
import { MaxFontScaleContext } from './font-scale';
import { useColors, type Tone } from './theme';

export const { fontFamily } = DefaultTheme.fonts.default;

const variants = StyleSheet.create({
  figure: { fontFamily, fontSize: 26, lineHeight: 32, fontWeight: '700' },
  title: { fontFamily, fontSize: 24, lineHeight: 30, fontWeight: '500' },
  heading: { fontFamily, fontSize: 19, lineHeight: 25, fontWeight: '500' },
  amount: { fontFamily, fontSize: 19, lineHeight: 25, fontWeight: '700' },
  rowTitle: { fontFamily, fontSize: 16, lineHeight: 22, fontWeight: '500' },
  body: { fontFamily, fontSize: 16, lineHeight: 22 },
  label: { fontFamily, fontSize: 14, lineHeight: 20, fontWeight: '500' },
  detail: { fontFamily, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily, fontSize: 12, lineHeight: 16, fontWeight: '500' },
});

/** Large text grows less than small text, close to the curve that Android 14 applies at 200%. */
const MAX_FONT_SCALES: Record<keyof typeof variants, number> = {
  figure: 1.35,
  title: 1.5,
  heading: 1.65,
  amount: 1.65,
  rowTitle: 1.75,
  body: 1.75,
  label: 1.85,
  detail: 1.85,
  caption: 2,
};

/** Returns the limit on the font scale of `variant` in the calling component. */
export function useMaxFontScale(variant: keyof typeof variants): number {
  return Math.min(MAX_FONT_SCALES[variant], use(MaxFontScaleContext));
}

export interface TextProps extends NativeTextProps {
  /** `detail` and `caption` default to the secondary text colour. */
  variant?: keyof typeof variants;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

export function Text({
  variant = 'body',
  tone,
  color,
  style,
  maxFontSizeMultiplier,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  const maxFontScale = Math.min(maxFontSizeMultiplier ?? Infinity, useMaxFontScale(variant));
  const isSecondary = variant === 'detail' || variant === 'caption';
  const variantColor = isSecondary ? colors.secondaryText : colors.text;
  const toneColor = tone && colors.tones[tone].text;
  return (
    <NativeText
      style={[variants[variant], { color: color ?? toneColor ?? variantColor }, style]}
      maxFontSizeMultiplier={maxFontScale}
      {...props}
    />
  );
}
