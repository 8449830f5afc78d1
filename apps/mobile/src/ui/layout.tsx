import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';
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

interface GridProps extends PropsWithChildren {
  /** In dp at 100% text size. */
  minColumnWidth?: number;
}

/** Equal columns that wrap onto further lines on a narrow screen or with large text. */
export function Grid({ minColumnWidth = 120, children }: GridProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.grid}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={cellStyle}>
            {child}
          </View>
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
  cell: { flexGrow: 1, flexShrink: 1 },
});
