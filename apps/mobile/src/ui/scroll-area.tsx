import { createContext, useRef, type PropsWithChildren, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SPACING } from './theme';

export const FLOATING_BUTTON_CLEARANCE = 84;
const REVEAL_MARGIN = SPACING.xl;

interface ScrollControl {
  /** Scrolls by the shortest distance that makes `view` fully visible. */
  scrollIntoView: (view: View) => void;
  /** Sets the view that is kept visible when the keyboard shrinks the viewport. */
  setFocusedView: (view: View | null) => void;
}

export const ScrollControlContext = createContext<ScrollControl | null>(null);

interface ScrollAreaProps extends PropsWithChildren {
  contentStyle?: StyleProp<ViewStyle>;
}

/** A scrolling column with the screen's margin and the standard gap between its children. */
export function ScrollArea({ contentStyle, children }: ScrollAreaProps): ReactNode {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);
  const focusedViewRef = useRef<View>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  function scrollIntoView(view: View): void {
    if (!contentRef.current) return;
    view.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const viewport = viewportRef.current;
      const minOffset = top + height + REVEAL_MARGIN - viewport.height;
      const maxOffset = Math.max(0, top - REVEAL_MARGIN);
      const offset = Math.min(maxOffset, Math.max(minOffset, viewport.offset));
      if (offset !== viewport.offset)
        scrollViewRef.current?.scrollTo({ y: offset, animated: false });
    });
  }

  function setFocusedView(view: View | null): void {
    focusedViewRef.current = view;
    if (view) scrollIntoView(view);
  }

  function handleLayout({ nativeEvent }: LayoutChangeEvent): void {
    viewportRef.current.height = nativeEvent.layout.height;
    if (focusedViewRef.current) scrollIntoView(focusedViewRef.current);
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onLayout={handleLayout}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[styles.content, contentStyle]}>
        <ScrollControlContext value={{ scrollIntoView, setFocusedView }}>
          {children}
        </ScrollControlContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingBottom: SPACING.md,
  },
});
