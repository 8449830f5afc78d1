import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldMessage } from './field-message';
import { Icon, type IconName } from './icon';
import { INPUT_HEIGHT, InputOutline } from './input-outline';
import { Text } from './text';
import { RADIUS, SPACING } from './theme';
import { Touchable } from './touchable';

interface SelectInputProps {
  label: string;
  /** The text of the current selection. */
  valueLabel: string | undefined;
  onPress: () => void;
  icon?: IconName;
  error?: string;
  hint?: string;
}

/** A button that looks like a `TextInput` and opens a picker. */
export function SelectInput({
  label,
  valueLabel,
  onPress,
  icon = 'menu-down',
  error,
  hint,
}: SelectInputProps): ReactNode {
  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <InputOutline label={label} isEmpty={!valueLabel} isInvalid={error !== undefined}>
        <Touchable
          aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
          accessibilityHint={error ?? hint}
          onPress={openPicker}
          style={styles.input}
        >
          <Text style={styles.value}>{valueLabel}</Text>
          <Icon name={icon} />
        </Touchable>
      </InputOutline>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: INPUT_HEIGHT,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.field,
  },
  value: { flex: 1 },
});
