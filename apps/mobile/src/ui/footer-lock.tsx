// Every footer has its main button at the same position. Without a lock that they all share, the
// second tap of a double tap would press the button that the first tap revealed.
import {
  createContext,
  use,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { DOUBLE_TAP_TIMEOUT_MS, PressListenerContext } from './use-guarded-press';
import { useRequiredContext } from './use-required-context';

const LockFootersContext = createContext<(() => void) | null>(null);
const IsLockedContext = createContext(false);

export function FooterLockProvider({ children }: PropsWithChildren): ReactNode {
  const [isLocked, setIsLocked] = useState(false);
  // `Overlay` calls this in an effect's cleanup, so its identity must never change.
  const [lockFooters] = useState(() => (): void => setIsLocked(true));

  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);

  return (
    <LockFootersContext value={lockFooters}>
      <IsLockedContext value={isLocked}>{children}</IsLockedContext>
    </LockFootersContext>
  );
}

/** Returns a function that makes every footer ignore touches for `DOUBLE_TAP_TIMEOUT_MS`. */
export function useLockFooters(): () => void {
  return useRequiredContext(LockFootersContext, 'FooterLockProvider');
}

/** A footer whose controls lock every footer when they are pressed. */
export function LockableFooter({ style, children }: ViewProps): ReactNode {
  const lockFooters = useLockFooters();
  const isLocked = use(IsLockedContext);
  return (
    <View collapsable={false} style={[style, isLocked && styles.locked]}>
      <PressListenerContext value={lockFooters}>{children}</PressListenerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  locked: { pointerEvents: 'none' },
});
