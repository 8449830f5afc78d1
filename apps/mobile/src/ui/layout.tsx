import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useFontScale } from './font-scale';
import { SPACING } from './theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
}

export function Column({ gap = 'md', style, ...props }: StackProps): ReactNode {
  return <View style={[{ gap: SPACING[gap] }, style]} {...props} />;
}

interface RowProps extends StackProps {
  /** Pushes the first and last child to opposite ends. */
  isSpread?: boolean;
  wraps?: boolean;
}

export function Row({ gap = 'sm', isSpread, wraps, style, ...props }: RowProps): ReactNode {
  return (
    <View
      style={[
        styles.row,
        { gap: SPACING[gap] },
        isSpread && styles.spread,
        wraps && styles.wrap,
        style,
      ]}
      {...props}
    />
  );
}

/** Takes the remaining space of a `Row` or a `Column`. */
export function Fill({ style, ...props }: ViewProps): ReactNode {
  return <View style={[styles.fill, style]} {...props} />;
}

interface WrappingFillProps extends ViewProps {
  /** In dp at 100% text size. */
  minWidth: number;
}

/** Takes the remaining width of a `Row` that wraps, or a whole line when less than `minWidth` remains. */
export function WrappingFill({ minWidth, style, ...props }: WrappingFillProps): ReactNode {
  const flexBasis = minWidth * useFontScale();
  return <View style={[styles.wrappingFill, { flexBasis }, style]} {...props} />;
}

interface GridProps extends PropsWithChildren {
  /** In dp at 100% text size. */
  minColumnWidth?: number;
}

/** Equal columns that wrap onto further lines on a narrow screen or with large text. */
export function Grid({ minColumnWidth = 120, children }: GridProps): ReactNode {
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <WrappingFill key={child.key} minWidth={minColumnWidth}>
            {child}
          </WrappingFill>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap', rowGap: SPACING.xs },
  fill: { flex: 1, minWidth: 0 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  wrappingFill: { flexGrow: 1, flexShrink: 1 },
});
