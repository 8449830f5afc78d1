import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FieldMessage } from '../field-message';
import { SwitchRow, type SwitchRowProps } from '../switch-row';
import { useFormField } from './use-form-field';

interface SwitchFieldProps extends Pick<SwitchRowProps, 'label' | 'detail'> {
  name: string;
}

export function SwitchField({ name, ...rowProps }: SwitchFieldProps): ReactNode {
  const { value, setValue, error, viewRef } = useFormField<boolean>(name);
  return (
    <View ref={viewRef} collapsable={false}>
      <SwitchRow {...rowProps} value={value} onChange={setValue} />
      <FieldMessage error={error} />
    </View>
  );
}
