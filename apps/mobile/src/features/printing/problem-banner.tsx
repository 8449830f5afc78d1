import { useLingui } from '@lingui/react/macro';
import { useEffect, useState, type ReactNode } from 'react';
import { useAccount } from '../../client/use-account';
import type { PrinterProblem } from '../../platform/printer/printer-service';
import { useServices } from '../../services';
import { Banner } from '../../ui/banner';
import { isSettingsProblem, PROBLEM_MESSAGES } from './problem-messages';

interface ProblemBannerProps {
  problem: PrinterProblem;
  /** Called when the user comes back from the system settings that this banner opened. */
  onReturnFromSettings: () => void;
}

export function ProblemBanner({ problem, onReturnFromSettings }: ProblemBannerProps): ReactNode {
  const { t } = useLingui();
  const { printer } = useServices();
  const { isForeground } = useAccount().ports;
  const [hasOpenedSettings, setHasOpenedSettings] = useState(false);

  // Android's permission prompt also backgrounds the app, so reacting to every return would loop.
  useEffect(() => {
    if (!hasOpenedSettings) return;
    return isForeground.subscribe((hasReturned) => {
      if (hasReturned) onReturnFromSettings();
    });
  }, [hasOpenedSettings, isForeground, onReturnFromSettings]);

  const { title, advice } = PROBLEM_MESSAGES[problem];
  if (!isSettingsProblem(problem))
    return <Banner tone="problem" title={t(title)} message={t(advice)} />;

  const openSettings = (): Promise<void> => {
    setHasOpenedSettings(true);
    return printer.openSettings(problem);
  };
  return (
    <Banner
      tone="waiting"
      title={t(title)}
      message={t(advice)}
      action={{ label: t`Open settings`, onPress: openSettings }}
    />
  );
}
