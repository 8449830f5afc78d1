import { useEffect, useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Icon } from './icon';
import { useSnackbarStore } from './snackbar';
import { Text } from './text';
import { DARK_COLORS, RADIUS, SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

/** Shows the current snackbar. The focused screen and each open overlay mount one. */
export function SnackbarOutlet(): ReactNode {
  const outletId = useId();
  const store = useSnackbarStore();
  const snackbar = useStore(store, ({ current, outletIds }) =>
    outletIds.at(-1) === outletId ? current : null,
  );

  useEffect(() => {
    store.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () => {
      store.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
    };
  }, [store, outletId]);

  if (!snackbar) return null;
  const { message, tone, action } = snackbar;
  return (
    <View role="status" style={[styles.snackbar, !action && styles.ignoresTouches]}>
      {tone && (
        <Icon
          name={tone === 'problem' ? 'alert-circle' : 'check-circle'}
          color={DARK_COLORS.tones[tone].text}
        />
      )}
      <Text variant="label" color={DARK_COLORS.text} style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            store.setState({ current: null });
            action.onPress();
          }}
        >
          <Text variant="label" color={DARK_COLORS.brand}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: DARK_COLORS.border,
  },
  ignoresTouches: { pointerEvents: 'none' },
  message: { flex: 1, paddingVertical: 14 },
  action: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, justifyContent: 'center' },
});
