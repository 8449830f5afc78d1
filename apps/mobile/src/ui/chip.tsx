import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

interface ChipProps {
  label: string;
  onPress: PressHandler;
  /** `toggle` filters, `radio` is one of a group, `dropdown` opens a picker, `action` acts. */
  kind?: 'toggle' | 'radio' | 'dropdown' | 'action';
  isSelected?: boolean;
  icon?: IconName;
}

const ACCESSIBILITY_ROLES = {
  toggle: 'checkbox',
  radio: 'radio',
  dropdown: 'button',
  action: 'button',
} as const;

export function Chip({
  label,
  onPress,
  kind = 'toggle',
  isSelected = false,
  icon,
}: ChipProps): ReactNode {
  const colors = useColors();
  const { brand } = colors.tones;
  const isCheckable = ACCESSIBILITY_ROLES[kind] !== 'button';
  const contentColor = isSelected ? brand.text : colors.text;
  const leadingIcon = isCheckable && isSelected ? 'check' : icon;
  const stateStyle = isSelected
    ? { backgroundColor: brand.background, borderColor: brand.background }
    : { borderColor: colors.outline };
  return (
    <Touchable
      role={ACCESSIBILITY_ROLES[kind]}
      aria-label={label}
      aria-checked={isCheckable ? isSelected : undefined}
      android_ripple={null}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, stateStyle]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={contentColor} />}
        <Text variant="label" color={contentColor} style={styles.label}>
          {label}
        </Text>
        {kind === 'dropdown' && <Icon name="menu-down" size={18} color={contentColor} />}
      </View>
    </Touchable>
  );
}

export function ChipRow({ children }: PropsWithChildren): ReactNode {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  touchTarget: {
    minHeight: TOUCH_TARGET_SIZE,
    minWidth: TOUCH_TARGET_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minHeight: 36,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
