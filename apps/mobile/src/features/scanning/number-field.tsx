import { extractScannedCodes } from '@courier/domain/numbers/label-code';
import { useLingui } from '@lingui/react/macro';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from '../../ui/font-scale';
import { Icon } from '../../ui/icon';
import { IconButton } from '../../ui/icon-button';
import { Row } from '../../ui/layout';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from '../../ui/theme';

interface NumberFieldProps {
  /** While false, the field has focus for a keyboard-style scanner and the on-screen keyboard stays closed. */
  isTyping: boolean;
  /** True while a dialog or a sheet has the focus. */
  isCovered: boolean;
  onStartTyping: () => void;
  onSubmit: (text: string) => void;
}

/** The input is uncontrolled, because a keyboard-style scanner types faster than React renders. */
export function NumberField({
  isTyping,
  isCovered,
  onStartTyping,
  onSubmit,
}: NumberFieldProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const isActive = useIsFocused() && !isCovered;
  const inputRef = useRef<TextInput>(null);
  const textRef = useRef('');

  // `showSoftInputOnFocus` takes effect only when the input gains focus.
  useEffect(() => {
    inputRef.current?.blur();
    if (isActive) inputRef.current?.focus();
  }, [isActive, isTyping]);

  function submitText(text: string): void {
    if (text.trim() === '') return;
    const codes = extractScannedCodes(text);
    const needsCorrection = isTyping && codes.every(({ kind }) => kind === 'mistyped');
    if (!needsCorrection) {
      inputRef.current?.clear();
      textRef.current = '';
    }
    onSubmit(text);
  }

  return (
    <Row style={[styles.field, { backgroundColor: colors.card, borderColor: colors.outline }]}>
      <Icon name="barcode" />
      <TextInput
        ref={inputRef}
        aria-label={t`Receipt number`}
        placeholder={t`Type the number`}
        placeholderTextColor={colors.secondaryText}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="go"
        blurOnSubmit={false}
        showSoftInputOnFocus={isTyping}
        onPress={onStartTyping}
        onChangeText={(text) => {
          textRef.current = text;
        }}
        onSubmitEditing={({ nativeEvent }) => submitText(nativeEvent.text)}
        style={[styles.input, { color: colors.text }]}
      />
      <IconButton
        label={t`Enter number`}
        icon="arrow-right"
        tone="brand"
        onPress={() => submitText(textRef.current)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    marginHorizontal: SPACING.md,
    marginVertical: SPACING.sm,
    paddingStart: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.button,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});
