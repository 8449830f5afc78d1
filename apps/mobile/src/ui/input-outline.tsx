import { useEffect, useRef, useState, type PropsWithChildren, type ReactNode } from 'react';
import { AccessibilityInfo, Animated, StyleSheet, View } from 'react-native';
import { useFontScale } from './font-scale';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';

export const INPUT_HEIGHT = 50;

/** A floating label has one line. Beyond this font scale the label is above the input, where it wraps. */
const MAX_FLOATING_FONT_SCALE = 1.1;
const LABEL_PADDING = 6;
const FLOATING_SCALE = 0.75;
const FLOAT_DURATION_MS = 150;

interface LabelProps {
  label: string;
  color: string;
  isFloating: boolean;
}

async function animateLabel(progress: Animated.Value, toValue: number): Promise<void> {
  const duration = (await AccessibilityInfo.isReduceMotionEnabled()) ? 0 : FLOAT_DURATION_MS;
  Animated.timing(progress, { toValue, duration, useNativeDriver: true }).start();
}

function FloatingLabel({ label, color, isFloating }: LabelProps): ReactNode {
  const colors = useColors();
  const toValue = isFloating ? 1 : 0;
  const [progress] = useState(() => new Animated.Value(toValue));
  const lastValueRef = useRef(toValue);

  useEffect(() => {
    if (lastValueRef.current === toValue) return;
    lastValueRef.current = toValue;
    void animateLabel(progress, toValue);
  }, [progress, toValue]);

  const interpolate = (...outputRange: number[]): Animated.AnimatedInterpolation<number> =>
    progress.interpolate({ inputRange: [0, 1], outputRange });
  const transform = [
    { translateY: interpolate(0, -INPUT_HEIGHT / 2) },
    { scale: interpolate(1, FLOATING_SCALE) },
  ];
  return (
    <Animated.View
      aria-hidden
      style={[styles.labelLine, isFloating && styles.floatingLine, { transform }]}
    >
      <Text
        color={color}
        numberOfLines={1}
        style={[styles.label, { backgroundColor: colors.card }]}
      >
        {label}
      </Text>
    </Animated.View>
  );
}

interface InputOutlineProps extends PropsWithChildren {
  label: string;
  isEmpty: boolean;
  isFocused?: boolean;
  isInvalid: boolean;
}

/** The border and the visible label of an input. `children` must have their own accessible name. */
export function InputOutline({
  label,
  isEmpty,
  isFocused = false,
  isInvalid,
  children,
}: InputOutlineProps): ReactNode {
  const colors = useColors();
  const isHighlighted = isFocused || isInvalid;
  const highlightColor = isInvalid ? colors.tones.problem.text : colors.brand;
  const borderStyle = isHighlighted
    ? { borderWidth: 2, borderColor: highlightColor }
    : { borderWidth: 1, borderColor: colors.outline };
  const labelColor = isHighlighted ? highlightColor : colors.secondaryText;
  const isLabelAbove = useFontScale() > MAX_FLOATING_FONT_SCALE;
  return (
    <>
      {isLabelAbove && (
        <Text aria-hidden variant="label" color={labelColor}>
          {label}
        </Text>
      )}
      <View style={[styles.container, { backgroundColor: colors.card }]}>
        {/* A view of its own, so that a wider border does not move the text. */}
        <View style={[styles.outline, borderStyle]} />
        {!isLabelAbove && (
          <FloatingLabel label={label} color={labelColor} isFloating={isFocused || !isEmpty} />
        )}
        {children}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: 6, borderRadius: RADIUS.field },
  outline: { ...StyleSheet.absoluteFill, borderRadius: RADIUS.field, pointerEvents: 'none' },
  labelLine: {
    position: 'absolute',
    left: SPACING.lg - LABEL_PADDING,
    right: SPACING.xs,
    height: INPUT_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    transformOrigin: 'left',
    pointerEvents: 'none',
  },
  // Scaled down, this line is still almost as wide as the input.
  floatingLine: { right: '-25%' },
  label: { flexShrink: 1, paddingHorizontal: LABEL_PADDING, borderRadius: RADIUS.field },
});
