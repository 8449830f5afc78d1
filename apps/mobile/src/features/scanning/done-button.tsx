import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { navigateBack } from '../../ui/screen';

export function DoneButton(): ReactNode {
  const { t } = useLingui();
  return <Button label={t`Done`} icon="check" onPress={navigateBack} />;
}
