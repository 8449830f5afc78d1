import { useLingui } from '@lingui/react/macro';
import { useServices } from '../services';
import { useSnackbar } from './snackbar';

// SQLite's text for SQLITE_FULL, and the POSIX text for ENOSPC.
const STORAGE_FULL_PATTERN = /database or disk is full|no space left on device/i;

/** Returns a function that tells the user of an unexpected error and reports it. */
export function useFailureHandler(): (error: unknown) => void {
  const { t } = useLingui();
  const { reportError } = useServices();
  const showSnackbar = useSnackbar();

  return (error) => {
    reportError(error);
    const message = STORAGE_FULL_PATTERN.test(String(error))
      ? t`Not saved: this phone's storage is full. Free some space, then try again.`
      : t`Something went wrong. Try again.`;
    showSnackbar(message, { tone: 'problem' });
  };
}
