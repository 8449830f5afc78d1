import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Column, Row, WrappingFill } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors, type Tone } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

const MIN_TITLE_WIDTH = 100;

interface HeadingProps {
  title?: string;
  icon?: IconName;
  /** Shown at the end of the title line. */
  trailing?: ReactNode;
}

function Heading({ title, icon, trailing }: HeadingProps): ReactNode {
  const colors = useColors();
  if (!title) return null;
  return (
    <Row wraps>
      <WrappingFill minWidth={MIN_TITLE_WIDTH}>
        <Row>
          {icon && <Icon name={icon} size={20} color={colors.text} />}
          <Text role="heading" aria-level={2} variant="rowTitle" style={styles.title}>
            {title}
          </Text>
        </Row>
      </WrappingFill>
      {trailing}
    </Row>
  );
}

interface CardProps extends HeadingProps, PropsWithChildren {
  tone?: Tone;
  /** Makes the whole card one button. */
  onPress?: PressHandler;
  style?: StyleProp<ViewStyle>;
}

/** A padded card. With a `title` it is an accessibility group of that name. */
export function Card({ tone, onPress, style, children, ...heading }: CardProps): ReactNode {
  const colors = useColors();
  const toneColor = tone && colors.tones[tone].background;
  const cardStyle = [
    styles.card,
    styles.padded,
    { backgroundColor: toneColor ?? colors.card, borderColor: toneColor ?? colors.border },
    style,
  ];
  const content = (
    <>
      <Heading {...heading} />
      {children}
    </>
  );
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle}>
      {content}
    </Touchable>
  ) : (
    <View role={heading.title ? 'group' : undefined} aria-label={heading.title} style={cardStyle}>
      {content}
    </View>
  );
}

export function Divider(): ReactNode {
  const colors = useColors();
  return <View style={[styles.divider, { backgroundColor: colors.border }]} />;
}

/**
 * One card of `ListRow` or `ListItem` children. The dividers are the gaps between the rows, so a
 * child that renders nothing leaves none. `PagedList` is for lists of unbounded length.
 */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  const { border } = useColors();
  return (
    <View style={[styles.card, styles.divided, { backgroundColor: border, borderColor: border }]}>
      {children}
    </View>
  );
}

/** A heading on the screen's background above its cards. */
export function Section({
  children,
  ...heading
}: PropsWithChildren<HeadingProps & { title: string }>): ReactNode {
  return (
    <Column role="group" aria-label={heading.title} gap="sm">
      <Heading {...heading} />
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1, borderRadius: RADIUS.card, overflow: 'hidden' },
  padded: { padding: 14, gap: SPACING.sm },
  divided: { gap: 1 },
  title: { flex: 1 },
  divider: { height: 1 },
});
