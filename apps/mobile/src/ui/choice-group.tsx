import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from './chip';
import { Icon, type IconName } from './icon';
import { Fill, Grid } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';
import type { PressHandler } from './use-guarded-press';

export interface Choice<Value extends string = string> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
}

interface OptionProps {
  choice: Choice;
  isSelected: boolean;
  onPress: PressHandler;
}

function OptionText({ choice }: Pick<OptionProps, 'choice'>): ReactNode {
  return (
    <Fill>
      <Text variant="rowTitle">{choice.label}</Text>
      {choice.detail ? <Text variant="detail">{choice.detail}</Text> : null}
    </Fill>
  );
}

function TileOption({ choice, isSelected, onPress }: OptionProps): ReactNode {
  const colors = useColors();
  const stateStyle = isSelected
    ? [
        styles.selectedTile,
        { borderColor: colors.brand, backgroundColor: colors.tones.brand.background },
      ]
    : { borderColor: colors.outline, backgroundColor: colors.background };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, stateStyle]}
    >
      {choice.icon && <Icon name={choice.icon} tone={isSelected ? 'brand' : 'neutral'} />}
      <OptionText choice={choice} />
    </Touchable>
  );
}

function ListOption({ choice, isSelected, onPress }: OptionProps): ReactNode {
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress} style={styles.listOption}>
      <Icon
        name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
        tone={isSelected ? 'brand' : 'neutral'}
      />
      <OptionText choice={choice} />
      {choice.icon && <Icon name={choice.icon} />}
    </Touchable>
  );
}

function ChipOption({ choice, ...props }: OptionProps): ReactNode {
  return <Chip kind="radio" label={choice.label} icon={choice.icon} {...props} />;
}

const LAYOUTS = {
  tiles: { Container: Grid, Option: TileOption },
  list: { Container: View, Option: ListOption },
  chips: { Container: ChipRow, Option: ChipOption },
};

export interface ChoiceGroupProps<Value extends string> {
  /** Read by screen readers. */
  label: string;
  choices: readonly Choice<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
  layout?: keyof typeof LAYOUTS;
}

/** A radio group. With the `chips` layout it also switches between the views of a list. */
export function ChoiceGroup<Value extends string>({
  label,
  choices,
  value,
  onChange,
  layout = 'tiles',
}: ChoiceGroupProps<Value>): ReactNode {
  const { Container, Option } = LAYOUTS[layout];
  return (
    <View role="radiogroup" aria-label={label}>
      <Container>
        {choices.map((choice) => (
          <Option
            key={choice.value}
            choice={choice}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </Container>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET_SIZE,
    padding: 10,
    borderWidth: 1,
    borderRadius: RADIUS.field,
  },
  selectedTile: { padding: 9, borderWidth: 2 },
  listOption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 52,
    paddingVertical: SPACING.sm,
  },
});
