import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Row, WrappingFill } from './layout';
import { Text } from './text';
import { SPACING, useColors, type Tone } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

const MIN_CONTENT_WIDTH = 160;
const MIN_TITLE_WIDTH = 104;
// A receipt number must fit beside an icon on a 320 dp screen.
const MAX_NUMBER_FONT_SCALE = 1.6;

interface ListItemProps extends PropsWithChildren {
  onPress?: PressHandler;
  /** Controls at the end of the row, outside its pressable area. */
  actions?: ReactNode;
}

/** The frame of a row, for content that `ListRow` cannot express. Children are laid out in a row. */
export function ListItem({ onPress, actions, children }: ListItemProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[styles.item, { backgroundColor: colors.card }]}>
      <WrappingFill minWidth={MIN_CONTENT_WIDTH}>
        {onPress ? (
          <Touchable onPress={onPress} style={styles.content}>
            {children}
          </Touchable>
        ) : (
          <View style={styles.content}>{children}</View>
        )}
      </WrappingFill>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

export interface ListRowProps extends ListItemProps {
  title: string;
  /** Directly after the title, such as a `SyncMark`. */
  mark?: ReactNode;
  /** At the end of the title line, such as a `StatusBadge` or an amount. */
  badge?: ReactNode;
  subtitle?: string;
  detail?: string;
  icon?: IconName;
  /** Colours the icon and the title. */
  tone?: Tone;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row of up to three text lines. `children` follow the last line. */
export function ListRow({
  title,
  mark,
  badge,
  subtitle,
  detail,
  icon,
  tone,
  leading,
  trailing,
  hasChevron,
  children,
  ...itemProps
}: ListRowProps): ReactNode {
  const isNumberTitle = /\d$/.test(title);
  // A title of several words wraps beside the badge. A receipt number moves the badge beneath it.
  const canWrapTitle = Boolean(badge) && title.includes(' ');
  const titleText = (
    <Text
      variant="rowTitle"
      tone={tone}
      maxFontSizeMultiplier={isNumberTitle ? MAX_NUMBER_FONT_SCALE : undefined}
      style={styles.shrinking}
    >
      {title}
    </Text>
  );
  const markedTitle = mark ? (
    <Row gap="xs" style={styles.shrinking}>
      {titleText}
      {mark}
    </Row>
  ) : (
    titleText
  );
  return (
    <ListItem {...itemProps}>
      {icon && <Icon name={icon} size={24} tone={tone ?? 'brand'} />}
      {leading}
      <View style={styles.lines}>
        {badge ? (
          <Row isSpread wraps style={styles.titleLine}>
            {canWrapTitle ? (
              <WrappingFill minWidth={MIN_TITLE_WIDTH}>{markedTitle}</WrappingFill>
            ) : (
              markedTitle
            )}
            {badge}
          </Row>
        ) : (
          markedTitle
        )}
        {subtitle ? <Text>{subtitle}</Text> : null}
        {detail ? <Text variant="detail">{detail}</Text> : null}
        {children}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-right" />}
    </ListItem>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end' },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  actions: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  lines: { flex: 1, gap: 1 },
  titleLine: { alignItems: 'flex-start', rowGap: 1 },
  shrinking: { flexShrink: 1, minWidth: 0 },
});
