import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChoiceGroup, type ChoiceGroupProps } from '../choice-group';
import { FieldMessage } from '../field-message';
import { Text } from '../text';
import { SPACING } from '../theme';
import { useFormField } from './use-form-field';

interface ChoiceFieldProps<Value extends string> extends Omit<
  ChoiceGroupProps<Value>,
  'value' | 'onChange'
> {
  name: string;
  hint?: string;
  /** Leaves the label to screen readers, where the card's title already says it. */
  hidesLabel?: boolean;
  onChange?: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  name,
  hint,
  hidesLabel,
  onChange,
  ...groupProps
}: ChoiceFieldProps<Value>): ReactNode {
  const { value, setValue, error, viewRef } = useFormField<Value | null>(name);

  function selectValue(selectedValue: Value): void {
    setValue(selectedValue);
    onChange?.(selectedValue);
  }

  return (
    <View ref={viewRef} collapsable={false} style={styles.field}>
      {!hidesLabel && (
        <Text variant="detail" style={styles.label}>
          {groupProps.label}
        </Text>
      )}
      <ChoiceGroup {...groupProps} value={value} onChange={selectValue} />
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { paddingTop: SPACING.xs },
  label: { paddingBottom: SPACING.xs },
});
