import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PinnedContent } from './font-scale';
import { LockableFooter } from './footer-lock';
import { Column, Fill } from './layout';
import { FLOATING_BUTTON_CLEARANCE, ScrollArea } from './scroll-area';
import { SnackbarOutlet } from './snackbar-outlet';
import { SPACING, useColors } from './theme';
import { useBottomInset } from './use-bottom-inset';

export interface ScreenContentProps extends PropsWithChildren {
  /** When false, the children fill the screen without a margin: a `PagedList` or a camera. */
  isScrollable?: boolean;
  /** Pinned beneath the header, such as a search bar and filter chips. */
  toolbar?: ReactNode;
  /** Pinned to the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
}

interface ScreenFrameProps extends ScreenContentProps {
  header?: ReactNode;
  /** Draws the header and the status bar on the hero colour. */
  isHero?: boolean;
  /** The tab bar already covers the bottom safe area. */
  isAboveTabBar?: boolean;
}

/** The safe areas, keyboard avoidance and slots that `Screen` and `TabScreen` share. */
export function ScreenFrame({
  header,
  isHero,
  isAboveTabBar,
  isScrollable = true,
  toolbar,
  footer,
  floatingButton,
  children,
}: ScreenFrameProps): ReactNode {
  const colors = useColors();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const contentStyle = [
    isHero && styles.belowHero,
    floatingButton ? styles.aboveFloatingButton : null,
  ];

  return (
    // Android does not resize an edge-to-edge window for the keyboard, so both platforms use padding.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { backgroundColor: colors.background }]}
    >
      {isFocused && <StatusBar style={isHero ? 'light' : 'auto'} />}
      <View style={[{ paddingTop: insets.top }, isHero && { backgroundColor: colors.hero }]}>
        <PinnedContent>{header}</PinnedContent>
      </View>
      {toolbar ? (
        <Column gap="xs" style={styles.toolbar}>
          <PinnedContent>{toolbar}</PinnedContent>
        </Column>
      ) : null}
      <Fill>
        {isScrollable ? <ScrollArea contentStyle={contentStyle}>{children}</ScrollArea> : children}
        <View style={styles.floatingLayer}>
          <PinnedContent>
            {isFocused && <SnackbarOutlet />}
            {floatingButton}
          </PinnedContent>
        </View>
      </Fill>
      <View
        style={[
          { paddingBottom: isAboveTabBar ? 0 : bottomInset },
          footer ? { backgroundColor: colors.card } : null,
        ]}
      >
        {footer ? (
          <LockableFooter style={[styles.footer, { borderColor: colors.border }]}>
            <PinnedContent>{footer}</PinnedContent>
          </LockableFooter>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  toolbar: { paddingHorizontal: SPACING.md, paddingBottom: SPACING.sm },
  belowHero: { paddingTop: SPACING.md },
  aboveFloatingButton: { paddingBottom: FLOATING_BUTTON_CLEARANCE },
  floatingLayer: {
    position: 'absolute',
    left: SPACING.md,
    right: SPACING.md,
    bottom: SPACING.md,
    gap: SPACING.sm,
    pointerEvents: 'box-none',
  },
  footer: { gap: SPACING.sm, padding: SPACING.md, borderTopWidth: 1 },
});
