import { useState, type ReactNode, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { FieldMessage } from './field-message';
import { IconButton, type IconButtonProps } from './icon-button';
import { INPUT_HEIGHT, InputOutline } from './input-outline';
import { fontFamily, useMaxFontScale } from './text';
import { SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';

const KEYBOARD_PROPS = {
  text: { autoCapitalize: 'sentences' },
  paragraph: { autoCapitalize: 'sentences', multiline: true },
  name: { autoCapitalize: 'words', autoCorrect: false },
  address: { autoCapitalize: 'words', autoCorrect: false, multiline: true },
  phone: { inputMode: 'tel' },
  integer: { inputMode: 'numeric' },
  decimal: { inputMode: 'decimal' },
  money: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  password: { autoCapitalize: 'none', autoCorrect: false, secureTextEntry: true },
} satisfies Record<string, NativeTextInputProps>;

export interface TextInputProps extends Omit<
  NativeTextInputProps,
  'style' | 'selectionColor' | 'cursorColor'
> {
  label: string;
  value: string;
  /** Selects the keyboard and the capitalization. */
  kind?: keyof typeof KEYBOARD_PROPS;
  error?: string;
  hint?: string;
  /** A button inside the end of the input. */
  action?: IconButtonProps;
  ref?: Ref<NativeTextInput>;
}

/** An outlined input that is not bound to a form. `TextField` is the bound one. */
export function TextInput({
  label,
  accessibilityLabel,
  kind = 'text',
  error,
  hint,
  action,
  onFocus,
  onBlur,
  ...inputProps
}: TextInputProps): ReactNode {
  const colors = useColors();
  const maxFontScale = useMaxFontScale('body');
  const [isFocused, setIsFocused] = useState(false);
  const keyboardProps = KEYBOARD_PROPS[kind];
  return (
    <View>
      <InputOutline
        label={label}
        isEmpty={inputProps.value === ''}
        isFocused={isFocused}
        isInvalid={error !== undefined}
      >
        <NativeTextInput
          aria-label={accessibilityLabel ?? label}
          accessibilityHint={error ?? hint}
          // Most inputs hold a customer's data, for which the phone owner's autofill is wrong.
          autoComplete="off"
          maxFontSizeMultiplier={maxFontScale}
          // Only iOS makes the selection translucent by itself.
          selectionColor={Platform.OS === 'android' ? `${colors.brand}55` : colors.brand}
          selectionHandleColor={colors.brand}
          cursorColor={colors.brand}
          underlineColorAndroid="transparent"
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[
            styles.input,
            { color: colors.text },
            action && styles.besideAction,
            'multiline' in keyboardProps && styles.multiline,
          ]}
          {...keyboardProps}
          {...inputProps}
        />
        {action && (
          <View style={styles.action}>
            <IconButton tone="neutral" {...action} />
          </View>
        )}
      </InputOutline>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: INPUT_HEIGHT,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 0,
    fontFamily,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 74, paddingVertical: 15, textAlignVertical: 'top' },
  besideAction: { paddingRight: TOUCH_TARGET_SIZE + SPACING.xs },
  action: { position: 'absolute', top: 0, bottom: 0, right: 2, justifyContent: 'center' },
});
