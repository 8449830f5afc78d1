import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { MAX_PINNED_FONT_SCALE } from './font-scale';
import { Icon } from './icon';
import { IconButton, type IconButtonProps } from './icon-button';
import { fontFamily } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';

const MAX_QUERY_LENGTH = 100;

interface SearchBarProps {
  /** The placeholder and the accessible name. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  action?: IconButtonProps;
  autoFocus?: boolean;
}

export function SearchBar({
  label,
  value,
  onChangeText,
  action,
  autoFocus,
}: SearchBarProps): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  return (
    <View style={[styles.bar, { backgroundColor: colors.tones.neutral.background }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondaryText}
        value={value}
        onChangeText={onChangeText}
        maxLength={MAX_QUERY_LENGTH}
        maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
        autoFocus={autoFocus}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && (
        <IconButton
          label={t`Clear search`}
          icon="close"
          tone="neutral"
          onPress={() => onChangeText('')}
        />
      )}
      {action && <IconButton tone="neutral" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
    borderRadius: RADIUS.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: SPACING.sm,
    fontFamily,
    fontSize: 16,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});
