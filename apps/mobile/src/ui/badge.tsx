import type { MessageDescriptor } from '@lingui/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { RADIUS, SPACING, useColors, type Tone } from './theme';

export interface BadgeProps {
  label: string;
  icon: IconName;
  tone: Tone;
}

/** A badge whose label is not translated yet. */
export type BadgeDescriptor = Omit<BadgeProps, 'label'> & { label: MessageDescriptor };

export function Badge({ label, icon, tone }: BadgeProps): ReactNode {
  const { tones } = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.badge, { backgroundColor: tones[tone].background }]}>
        <Icon name={icon} size={14} tone={tone} />
        <Text variant="caption" tone={tone} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the badge at its content width in a column without changing its alignment in a row.
  container: { flexDirection: 'row', flexShrink: 1 },
  badge: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingStart: 6,
    paddingEnd: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  label: { flexShrink: 1 },
});
