import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch, type SwitchProps } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import { LIGHT_COLORS, TOUCH_TARGET_SIZE, useColors, type Colors } from './theme';
import { Touchable } from './touchable';

export interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

function getSwitchColors(
  colors: Colors,
  isOn: boolean,
): SwitchProps & { activeThumbColor?: string } {
  // The thumb of an iOS switch is always white.
  if (Platform.OS === 'ios') return { trackColor: { true: colors.brand } };
  return {
    trackColor: { true: `${colors.brand}80`, false: colors.outline },
    thumbColor: isOn ? colors.brand : LIGHT_COLORS.background,
    // react-native-web ignores `thumbColor` while the switch is on.
    activeThumbColor: colors.brand,
  };
}

export function SwitchRow({ label, detail, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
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
        {...getSwitchColors(colors, value)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE },
});
