// When a tap opens or closes a screen or an overlay, another control appears under the finger. The
// guard covers that point briefly, so that the second tap of a double tap presses nothing.
import { usePathname } from 'expo-router';
import {
  createContext,
  useLayoutEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { createStore, useStore, type StoreApi } from 'zustand';
import { TOUCH_TARGET_SIZE } from './theme';
import { DOUBLE_TAP_TIMEOUT_MS } from './use-guarded-press';
import { useRequiredContext } from './use-required-context';

interface Point {
  left: number;
  top: number;
}

interface DoubleTapGuard {
  coveredPoint: StoreApi<Point | null>;
  recordPress: (event: GestureResponderEvent) => void;
  coverLastPress: () => void;
}

function createDoubleTapGuard(): DoubleTapGuard {
  const coveredPoint = createStore<Point | null>(() => null);
  let lastPoint: Point | null = null;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function removeCover(): void {
    if (lastPoint === coveredPoint.getState()) lastPoint = null;
    coveredPoint.setState(null, true);
  }

  return {
    coveredPoint,
    recordPress({ nativeEvent: { pageX, pageY } }): void {
      // A press by a keyboard has no coordinates.
      lastPoint = pageX ? { left: pageX, top: pageY } : null;
    },
    coverLastPress(): void {
      coveredPoint.setState(lastPoint, true);
      clearTimeout(timer);
      timer = setTimeout(removeCover, DOUBLE_TAP_TIMEOUT_MS);
    },
  };
}

const DoubleTapGuardContext = createContext<DoubleTapGuard | null>(null);

export function DoubleTapGuardProvider({ children }: PropsWithChildren): ReactNode {
  const [guard] = useState(createDoubleTapGuard);
  return <DoubleTapGuardContext value={guard}>{children}</DoubleTapGuardContext>;
}

export function useDoubleTapGuard(): DoubleTapGuard {
  return useRequiredContext(DoubleTapGuardContext, 'DoubleTapGuardProvider');
}

/**
 * The last child of a window: the app's root or an overlay. It covers the last press when it mounts,
 * when it unmounts and when the route changes.
 */
export function DoubleTapCover(): ReactNode {
  const { coveredPoint, coverLastPress } = useDoubleTapGuard();
  const point = useStore(coveredPoint);
  const pathname = usePathname();

  useLayoutEffect(() => {
    coverLastPress();
    return coverLastPress;
  }, [coverLastPress, pathname]);

  return point && <View collapsable={false} style={[styles.cover, point]} />;
}

const styles = StyleSheet.create({
  cover: {
    position: 'absolute',
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    margin: -TOUCH_TARGET_SIZE / 2,
  },
});
