import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { PickerSheet, type PickerSheetProps } from '../picker-sheet';
import { SelectInput } from '../select-input';
import { useFormField } from './use-form-field';

export interface SelectFieldProps<Value extends string> extends Pick<
  PickerSheetProps<Value>,
  'choices' | 'searchLabel' | 'emptyMessage'
> {
  name: string;
  label: string;
  hint?: string;
}

/** A field whose value is chosen in a sheet. Its value is `''` until then. */
export function SelectField<Value extends string>({
  name,
  label,
  hint,
  choices,
  ...sheetProps
}: SelectFieldProps<Value>): ReactNode {
  const { value, setValue, error, viewRef } = useFormField<Value>(name);
  const [isOpen, setIsOpen] = useState(false);
  const listChoices = typeof choices === 'function' ? choices : () => choices;
  const valueLabel = value && listChoices('').find((choice) => choice.value === value)?.label;

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    setValue(selectedValue);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <SelectInput
        label={label}
        valueLabel={valueLabel}
        error={error}
        hint={hint}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          {...sheetProps}
          title={label}
          choices={choices}
          value={value}
          onSelect={selectValue}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
