import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import { TextField } from '../../../ui/form/text-field';
import { Grid } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { DimensionFields } from './dimension-fields';
import { SizePresets } from './size-presets';

export function PackageSection(): ReactNode {
  const { t } = useLingui();
  return (
    <Card title={t`Package`} icon="package-variant-closed">
      <Text variant="detail">{t`Weight and size are for all the pieces together.`}</Text>
      <TextField name="description" label={t`Contents`} />
      <Grid>
        <TextField name="weightKg" label={t`Weight (kg)`} kind="decimal" />
        <TextField name="pieces" label={t`Pieces`} kind="integer" selectTextOnFocus />
      </Grid>
      <DimensionFields />
      <SizePresets />
    </Card>
  );
}
