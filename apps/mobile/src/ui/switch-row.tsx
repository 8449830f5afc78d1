import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Fill } from './layout';
import { Text } from './text';
import { SPACING, TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the touch target. Screen readers get the switch alone. */
export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Touchable
      role="none"
      accessible={false}
      tabIndex={-1}
      android_ripple={null}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Fill aria-hidden>
        <Text>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Fill>
      <Switch
        aria-label={label}
        accessibilityHint={detail}
        value={value}
        onValueChange={onChange}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    overflow: 'visible',
  },
});
