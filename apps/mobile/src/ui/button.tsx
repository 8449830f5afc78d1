import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers where the label alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: PressHandler;
  icon?: IconName;
  /** `surface` is for a button on a banner. */
  variant?: 'filled' | 'tonal' | 'outlined' | 'surface' | 'text';
  /** `compact` has less padding and smaller text, for several buttons in a card. */
  size?: 'regular' | 'compact';
  isDestructive?: boolean;
  isDisabled?: boolean;
  /** Shows progress of work that `onPress` did not start. */
  isBusy?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel,
  onPress,
  icon,
  variant = 'filled',
  size = 'regular',
  isDestructive,
  isDisabled,
  isBusy,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const [isRunning, setIsRunning] = useState(false);
  const enabledTone = isDestructive ? 'problem' : 'brand';
  const tone = colors.tones[isDisabled ? 'neutral' : enabledTone];
  const contentColor = variant === 'filled' && !isDisabled ? colors.onBrand : tone.text;
  const variantStyle = {
    filled: { backgroundColor: isDisabled ? tone.background : tone.text },
    tonal: { backgroundColor: tone.background },
    outlined: { borderWidth: 1, borderColor: colors.outline },
    surface: { backgroundColor: colors.card },
    text: null,
  }[variant];
  const showsProgress = isBusy || isRunning;

  function handlePress(): unknown {
    if (isBusy) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    setIsRunning(true);
    return result.finally(() => setIsRunning(false));
  }

  return (
    <Touchable
      aria-label={accessibilityLabel ?? label}
      aria-busy={showsProgress}
      disabled={isDisabled}
      onPress={handlePress}
      style={[styles.button, styles[size], variantStyle, isDisabled && styles.disabled, style]}
    >
      {showsProgress && <ActivityIndicator aria-hidden color={contentColor} />}
      {!showsProgress && icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant={size === 'compact' ? 'label' : 'rowTitle'}
        color={contentColor}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** The main action of a tab. Pass it to a screen's `floatingButton`. */
export function FloatingButton(
  props: Pick<ButtonProps, 'label' | 'accessibilityLabel' | 'icon' | 'onPress'>,
): ReactNode {
  return <Button {...props} style={styles.floating} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    // Two lines of text and a border fit the minimum height.
    paddingVertical: 3,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: 52, paddingHorizontal: SPACING.sm },
  compact: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: SPACING.md },
  // The label of a disabled button can say what is missing, so it stays legible.
  disabled: { opacity: 0.85 },
  label: { flexShrink: 1, textAlign: 'center' },
  floating: {
    alignSelf: 'flex-end',
    minHeight: 56,
    paddingHorizontal: 20,
    borderRadius: RADIUS.card,
    boxShadow: [{ offsetX: 0, offsetY: 3, blurRadius: 8, color: '#0000004d' }],
  },
});
