import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';

/** The main number of a card, beneath its label. */
export function Figure({ label, value }: { label: string; value: string }): ReactNode {
  return (
    <View accessible>
      <Text variant="detail">{label}</Text>
      <Text variant="figure">{value}</Text>
    </View>
  );
}
