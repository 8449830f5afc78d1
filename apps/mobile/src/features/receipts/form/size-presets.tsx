import type { ReceiptFormValues } from '@courier/domain/receipts/receipt-form-values';
import {
  findSizePreset,
  SIZE_PRESET_NAMES,
  SIZE_PRESETS,
  type SizePresetName,
} from '@courier/domain/receipts/size-presets';
import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../ui/icon';
import { Grid } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

const PRESET_APPEARANCES = {
  envelope: { label: msg`Envelope`, icon: 'email-outline', iconSize: 22 },
  small: { label: msg`Small`, icon: 'cube-outline', iconSize: 17 },
  medium: { label: msg`Medium`, icon: 'cube-outline', iconSize: 22 },
  large: { label: msg`Large`, icon: 'cube-outline', iconSize: 28 },
} as const;

function PresetTile({ name }: { name: SizePresetName }): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const { values, setValues } = useFormikContext<ReceiptFormValues>();
  const { label, icon, iconSize } = PRESET_APPEARANCES[name];
  const isSelected = findSizePreset(values) === name;
  const tone = isSelected ? 'brand' : 'neutral';
  const stateStyle = isSelected
    ? { backgroundColor: colors.tones.brand.background, borderColor: colors.brand }
    : { backgroundColor: colors.background, borderColor: colors.background };
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => void setValues((current) => ({ ...current, ...SIZE_PRESETS[name] }))}
      style={[styles.tile, stateStyle]}
    >
      <Icon name={icon} size={iconSize} tone={tone} />
      <Text variant="caption" tone={tone}>
        {t(label)}
      </Text>
    </Touchable>
  );
}

export function SizePresets(): ReactNode {
  const { t } = useLingui();
  return (
    <View role="radiogroup" aria-label={t`Size`} style={styles.group}>
      <Grid minColumnWidth={58}>
        {SIZE_PRESET_NAMES.map((name) => (
          <PresetTile key={name} name={name} />
        ))}
      </Grid>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: SPACING.xs },
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
});
