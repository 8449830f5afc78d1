import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from './icon';
import { RADIUS, TOUCH_TARGET_SIZE, useColors, type Tone } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

export interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  icon: IconName;
  onPress: PressHandler;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
  isDisabled?: boolean;
}

export function IconButton({
  label,
  icon,
  onPress,
  tone,
  color,
  isDisabled,
}: IconButtonProps): ReactNode {
  const colors = useColors();
  const toneColor = tone ? colors.tones[tone].text : colors.text;
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.button}>
      <Icon name={icon} size={24} color={color ?? toneColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
