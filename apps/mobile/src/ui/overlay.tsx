import { useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoubleTapCover } from './double-tap-guard';
import { MAX_FONT_SCALE, MaxFontScaleContext } from './font-scale';
import { useLockFooters } from './footer-lock';
import { SnackbarOutlet } from './snackbar-outlet';
import { SPACING, useColors } from './theme';

interface OverlayProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  placement: 'top' | 'center' | 'bottom';
  /** Called on the system's back action, and on a press outside the content. */
  onDismiss: () => void;
  ignoresBackdropPress?: boolean;
  /** The height of the content's header, which a snackbar stays below. */
  headerHeight?: number;
}

// iOS cannot present a modal while another is animating out, as when a menu opens a dialog.
const ANIMATION_TYPE = Platform.OS === 'android' ? 'fade' : 'none';

/** The modal layer beneath dialogs, sheets and menus. It is open for as long as it is mounted. */
export function Overlay({
  label,
  placement,
  onDismiss,
  ignoresBackdropPress,
  headerHeight = 0,
  children,
}: OverlayProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const lockFooters = useLockFooters();

  // Closing reveals the footer beneath the button that was just pressed.
  useLayoutEffect(() => () => lockFooters(), [lockFooters]);

  return (
    <Modal
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={ANIMATION_TYPE}
      onRequestClose={onDismiss}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        disabled={ignoresBackdropPress}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.backdrop }]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onDismiss}
        style={[styles.content, styles[placement], { paddingTop: insets.top }]}
      >
        {/* An overlay that a footer opens does not inherit the footer's limit. */}
        <MaxFontScaleContext value={MAX_FONT_SCALE}>{children}</MaxFontScaleContext>
      </KeyboardAvoidingView>
      <View style={[styles.snackbar, { top: insets.top + headerHeight + SPACING.md }]}>
        <SnackbarOutlet />
      </View>
      <DoubleTapCover />
    </Modal>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, pointerEvents: 'box-none' },
  top: { justifyContent: 'flex-start' },
  center: { justifyContent: 'center' },
  bottom: { justifyContent: 'flex-end' },
  snackbar: { position: 'absolute', left: SPACING.md, right: SPACING.md },
});
