import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import { use, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View, type TextInput as NativeTextInput } from 'react-native';
import { useLanguage } from '../../i18n/language-provider';
import { ScrollControlContext } from '../scroll-area';
import { TextInput, type TextInputProps } from '../text-input';
import { useGuardedPress } from '../use-guarded-press';
import { useRequiredContext } from '../use-required-context';
import { FieldRegistryContext, listFieldsInReadingOrder } from './field-registry';
import { formatAmountText, formatDecimalText, unformatAmountText } from './numeric-text';
import { useFormField } from './use-form-field';

interface TextFieldProps extends Omit<
  TextInputProps,
  'value' | 'error' | 'ref' | 'onFocus' | 'onBlur'
> {
  name: string;
  /** The keyboard's action key submits the form instead of moving to the next field. */
  submitsForm?: boolean;
  /** Leaving the field shows no error, for as long as its text is a search term. */
  defersError?: boolean;
  onFocus?: () => void;
}

export function TextField({
  name,
  submitsForm,
  defersError,
  onChangeText,
  onFocus,
  ...inputProps
}: TextFieldProps): ReactNode {
  const { kind } = inputProps;
  const language = useLanguage();
  const inputRef = useRef<NativeTextInput>(null);
  const { value, setValue, error, viewRef } = useFormField<string>(name, inputRef);
  const { setFieldTouched, submitForm } = useFormikContext();
  const registry = useRequiredContext(FieldRegistryContext, 'Form');
  const scrollControl = use(ScrollControlContext);
  const { handlePress: submitOnce } = useGuardedPress(submitForm);

  async function moveToNextField(): Promise<void> {
    const fields = await listFieldsInReadingOrder(registry);
    const nextField = fields[fields.findIndex((field) => field.name === name) + 1];
    nextField?.scrollIntoView();
    if (nextField?.focus) nextField.focus();
    else Keyboard.dismiss();
  }

  function formatValue(): string {
    if (kind === 'money') return formatAmountText(value, language);
    return kind === 'decimal' ? formatDecimalText(value, language) : value;
  }

  function handleChangeText(text: string): void {
    setValue(kind === 'money' ? unformatAmountText(text, value, language) : text);
    onChangeText?.(text);
  }

  function handleFocus(): void {
    scrollControl?.setFocusedView(viewRef.current);
    onFocus?.();
  }

  function handleBlur(): void {
    scrollControl?.setFocusedView(null);
    // An empty field that the user only passed through shows no error before submission.
    if (value !== '' && !defersError) void setFieldTouched(name);
  }

  return (
    <View ref={viewRef} collapsable={false}>
      <TextInput
        ref={inputRef}
        value={formatValue()}
        error={error}
        enterKeyHint={submitsForm ? 'done' : 'next'}
        submitBehavior="submit"
        onSubmitEditing={submitsForm ? submitOnce : () => void moveToNextField()}
        onChangeText={handleChangeText}
        onFocus={handleFocus}
        onBlur={handleBlur}
        {...inputProps}
      />
    </View>
  );
}

export function PasswordField(props: Omit<TextFieldProps, 'kind' | 'action'>): ReactNode {
  const { t } = useLingui();
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      kind="password"
      secureTextEntry={!isVisible}
      action={{
        label: isVisible ? t`Hide characters` : t`Show characters`,
        icon: isVisible ? 'eye-off-outline' : 'eye-outline',
        onPress: () => setIsVisible(!isVisible),
      }}
      {...props}
    />
  );
}
