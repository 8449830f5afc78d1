import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { Row } from './layout';
import { Text } from './text';
import { TOUCH_TARGET_SIZE } from './theme';
import { Touchable } from './touchable';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
  return (
    <Row>
      {/* The text extends the touch target. Screen readers get the switch alone. */}
      <Touchable
        aria-hidden
        tabIndex={-1}
        android_ripple={null}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Text>{label}</Text>
        {detail ? <Text variant="detail">{detail}</Text> : null}
      </Touchable>
      <Switch
        aria-label={label}
        accessibilityHint={detail}
        value={value}
        onValueChange={onChange}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
