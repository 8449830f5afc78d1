import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ScreenFrame } from '../../ui/screen-frame';

export function NotFoundScreen(): ReactNode {
  const { t } = useLingui();
  return (
    <ScreenFrame footer={<Button label={t`Go to Today`} onPress={() => router.dismissTo('/')} />}>
      <EmptyState
        icon="link-variant-off"
        tone="neutral"
        title={t`This page does not exist`}
        message={t`The link may be mistyped or out of date.`}
      />
    </ScreenFrame>
  );
}
