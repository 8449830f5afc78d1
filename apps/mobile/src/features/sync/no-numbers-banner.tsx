import { queryNumbersLeft } from '@courier/client/numbers/number-blocks';
import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useLiveQuery } from '../../client/use-live-query';
import { useDescribeRefusal } from '../../i18n/use-describe-refusal';
import { Banner } from '../../ui/banner';

interface NoNumbersBannerProps {
  refusalCode: 'numbers_exhausted' | 'manifest_codes_exhausted';
}

/** Shows the refusal that saving would get, before the user fills in the form. */
export function NoNumbersBanner({ refusalCode }: NoNumbersBannerProps): ReactNode {
  const { branch } = useAccount();
  const describeRefusal = useDescribeRefusal();
  const numbersLeft = useLiveQuery(queryNumbersLeft(branch.id));
  if (numbersLeft !== 0) return null;
  return <Banner tone="problem" message={describeRefusal({ code: refusalCode })} />;
}
