import type { ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { FieldMessage } from './field-message';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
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
  const colors = useColors();
  const errorColor = error ? colors.tones.problem.text : undefined;
  const labelColor = errorColor ?? colors.secondaryText;

  function openPicker(): void {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View>
      <Touchable
        aria-label={valueLabel ? `${label}, ${valueLabel}` : label}
        accessibilityHint={error ?? hint}
        onPress={openPicker}
        style={[
          styles.input,
          error ? styles.invalid : null,
          { backgroundColor: colors.card, borderColor: errorColor ?? colors.outline },
        ]}
      >
        <Text color={valueLabel ? colors.text : labelColor} style={styles.value}>
          {valueLabel || label}
        </Text>
        <Icon name={icon} />
      </Touchable>
      {valueLabel ? (
        <Text
          aria-hidden
          variant="detail"
          color={labelColor}
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={[styles.floatingLabel, { backgroundColor: colors.card }]}
        >
          {label}
        </Text>
      ) : null}
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    marginTop: 6,
    paddingStart: 15,
    paddingEnd: SPACING.md,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  invalid: { borderWidth: 2 },
  value: { flex: 1 },
  floatingLabel: {
    position: 'absolute',
    top: -2,
    left: 10,
    maxWidth: '90%',
    paddingHorizontal: 6,
    fontSize: 12,
    lineHeight: 16,
    pointerEvents: 'none',
  },
});
