import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { SPACING } from './theme';

/** The line beneath a control: its error, or else its hint. */
export function FieldMessage({ error, hint }: { error?: string; hint?: string }): ReactNode {
  if (error) {
    return (
      <Text role="alert" aria-live="polite" variant="detail" tone="problem" style={styles.message}>
        {error}
      </Text>
    );
  }
  return hint ? (
    <Text variant="detail" style={styles.message}>
      {hint}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  message: { paddingTop: SPACING.xs, paddingHorizontal: SPACING.xs, fontSize: 13, lineHeight: 18 },
});
