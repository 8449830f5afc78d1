import type { ReactNode, Ref } from 'react';
import {
  StyleSheet,
  View,
  type TextInput as NativeTextInput,
  type TextInputProps as NativeTextInputProps,
} from 'react-native';
import { TextInput as PaperTextInput } from 'react-native-paper';
import { FieldMessage } from './field-message';
import { IconButton, type IconButtonProps } from './icon-button';
import { SPACING, TOUCH_TARGET_SIZE } from './theme';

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
  ...inputProps
}: TextInputProps): ReactNode {
  const keyboardProps = KEYBOARD_PROPS[kind];
  return (
    <View>
      <View>
        <PaperTextInput
          mode="outlined"
          label={label}
          aria-label={accessibilityLabel ?? label}
          accessibilityHint={error ?? hint}
          error={error !== undefined}
          // Most inputs hold a customer's data, for which the phone owner's autofill is wrong.
          autoComplete="off"
          contentStyle={[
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
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 72 },
  besideAction: { paddingRight: TOUCH_TARGET_SIZE + SPACING.xs },
  action: { position: 'absolute', top: 6, bottom: 0, right: 2, justifyContent: 'center' },
});
