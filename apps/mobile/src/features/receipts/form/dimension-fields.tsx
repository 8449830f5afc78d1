import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { TextField } from '../../../ui/form/text-field';
import { Grid } from '../../../ui/layout';

export function DimensionFields(): ReactNode {
  const { t } = useLingui();
  return (
    <Grid minColumnWidth={80}>
      <TextField
        name="lengthCm"
        label={t`L (cm)`}
        accessibilityLabel={t`Length (cm)`}
        kind="integer"
      />
      <TextField
        name="widthCm"
        label={t`W (cm)`}
        accessibilityLabel={t`Width (cm)`}
        kind="integer"
      />
      <TextField
        name="heightCm"
        label={t`H (cm)`}
        accessibilityLabel={t`Height (cm)`}
        kind="integer"
      />
    </Grid>
  );
}
