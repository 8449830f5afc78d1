import type { ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import { useFormatters } from '../../i18n/formatters-context';
import { HeroTabScreen } from '../../ui/tab-screen';

export default function TodayScreen(): ReactNode {
  const { branch } = useAccount();
  const { today, formatLongDate } = useFormatters();
  return <HeroTabScreen overline={branch.name} title={formatLongDate(today)} />;
}
