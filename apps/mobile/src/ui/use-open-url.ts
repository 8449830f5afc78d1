import { useLingui } from '@lingui/react/macro';
import { useServices } from '../services';
import { useSnackbar } from './snackbar';

/** Returns a function that opens `url` in another app, and tells the user when none can. */
export function useOpenUrl(): (url: string) => Promise<void> {
  const { t } = useLingui();
  const { links } = useServices();
  const showSnackbar = useSnackbar();
  return (url) =>
    links.openUrl(url).catch(() => {
      showSnackbar(t`No app on this phone can open that.`, { tone: 'problem' });
    });
}
