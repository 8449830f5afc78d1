import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useFormatters } from '../../i18n/formatters-context';
import { DateSheet, type DateSheetProps } from '../date-sheet';
import { SelectInput } from '../select-input';
import { useFormField } from './use-form-field';

interface DateFieldProps extends Pick<DateSheetProps, 'minDate' | 'maxDate'> {
  name: string;
  label: string;
}

/** A field whose value is a calendar date (`YYYY-MM-DD`), or `''`. */
export function DateField({ name, label, ...limits }: DateFieldProps): ReactNode {
  const { formatDate } = useFormatters();
  const { value, setValue, error, viewRef } = useFormField<string>(name);
  const [isOpen, setIsOpen] = useState(false);

  function selectDate(date: string): void {
    setIsOpen(false);
    setValue(date);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <SelectInput
        label={label}
        valueLabel={value ? formatDate(value) : undefined}
        icon="calendar-blank-outline"
        error={error}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <DateSheet
          {...limits}
          title={label}
          value={value || null}
          onSelect={selectDate}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </View>
  );
}
