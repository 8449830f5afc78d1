import type { PropsWithChildren, ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../ui/icon';
import { Text } from '../../ui/text';
import { RADIUS, SPACING, useColors, type Tone } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';
import type { PressHandler } from '../../ui/use-guarded-press';

export const TILE_SIZE = 84;

interface TileProps extends PropsWithChildren {
  /** Read by screen readers. */
  label: string;
  onPress: PressHandler;
}

export function ProofTile({
  label,
  onPress,
  tone = 'neutral',
  children,
}: TileProps & { tone?: Tone }): ReactNode {
  const { tones } = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, { backgroundColor: tones[tone].background }]}
    >
      {children}
    </Touchable>
  );
}

/** A tile that shows its label beneath an icon. */
export function IconTile({
  icon,
  tone = 'brand',
  ...tileProps
}: TileProps & { icon: IconName; tone?: Tone }): ReactNode {
  return (
    <ProofTile tone={tone} {...tileProps}>
      <Icon name={icon} size={26} tone={tone} />
      <Text variant="caption" tone={tone} style={styles.label}>
        {tileProps.label}
      </Text>
    </ProofTile>
  );
}

export function PhotoTile({ uri, ...tileProps }: TileProps & { uri: string }): ReactNode {
  return (
    <ProofTile {...tileProps}>
      <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
    </ProofTile>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    borderRadius: RADIUS.field,
  },
  label: { paddingHorizontal: SPACING.sm, textAlign: 'center' },
});
