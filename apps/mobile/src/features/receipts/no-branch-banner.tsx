import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { Banner } from '../../ui/banner';

export function NoBranchBanner({ city }: { city: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Banner
      tone="waiting"
      message={t`No branch delivers to ${city} yet. The parcel waits here until one does.`}
    />
  );
}
