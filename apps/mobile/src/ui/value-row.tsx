import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout';
import { Text } from './text';
import type { Tone } from './theme';

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
  tone?: Tone;
}

/** A label and its value on one line, such as a cost line. */
export function ValueRow({ label, value, isTotal, tone }: ValueRowProps): ReactNode {
  return (
    <Row accessible isSpread wraps style={styles.row}>
      <Text variant={isTotal ? 'rowTitle' : 'detail'} style={styles.text}>
        {label}
      </Text>
      <Text variant={isTotal ? 'amount' : 'body'} tone={tone} style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  text: { flexShrink: 1 },
});
