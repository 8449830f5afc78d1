import type { ReactNode } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useDoubleTapGuard } from './double-tap-guard';
import { useGuardedPress, type PressHandler } from './use-guarded-press';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: PressHandler;
  style?: StyleProp<ViewStyle>;
}

const RIPPLE = { color: '#7f8c9a40', foreground: true };

/** The base of every control: it shows the press and ignores a double tap on an async handler. */
export function Touchable({ onPress, disabled, style, ...props }: TouchableProps): ReactNode {
  const { handlePress, isLocked } = useGuardedPress(onPress);
  const { recordPress } = useDoubleTapGuard();
  return (
    <Pressable
      role="button"
      android_ripple={RIPPLE}
      disabled={disabled || isLocked}
      onPressIn={recordPress}
      onPress={handlePress}
      style={({ pressed }) => [
        styles.base,
        disabled && styles.disabled,
        style,
        pressed && styles.pressed,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  base: { overflow: 'hidden' },
  pressed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});
