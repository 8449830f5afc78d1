import { ROLES } from '@courier/domain/users/user';
import { mdiAccountCircleOutline } from '@mdi/js';
import { startTransition, useActionState, useEffect, type ReactNode } from 'react';
import {
  BRANCHLESS_EMAIL,
  getSampleEmail,
  SAMPLE_BRANCHES,
  SAMPLE_PASSWORD,
} from '../../sample-company/sample-accounts';
import { Panel, type PanelProps } from '../controls';
import { usePolledValue } from '../use-polled-value';

const SIGNED_OUT = '';

const ACCOUNTS = [
  { email: SIGNED_OUT, label: 'Signed out' },
  ...SAMPLE_BRANCHES.flatMap(({ code, name }) =>
    ROLES.map((role) => ({ email: getSampleEmail(role, code), label: `${name} ${role}` })),
  ),
  { email: BRANCHLESS_EMAIL, label: 'User without a branch' },
];

export function AccountPanel({
  phone,
  initialEmail,
}: PanelProps & { initialEmail: string }): ReactNode {
  const currentEmail = usePolledValue(phone.session.getEmail) ?? SIGNED_OUT;
  const [errorMessage, switchAccount, isSwitching] = useActionState(
    async (_previousMessage: string, email: string) => {
      try {
        if (email === SIGNED_OUT) await phone.session.signOut();
        else await phone.session.signIn(email, SAMPLE_PASSWORD);
        return '';
      } catch (error) {
        return (error as Error).message;
      }
    },
    '',
  );

  useEffect(() => {
    const storageKey = `workbench/hasSignedIn/${initialEmail}`;
    if (localStorage.getItem(storageKey)) return;
    localStorage.setItem(storageKey, 'true');
    startTransition(() => switchAccount(initialEmail));
  }, [initialEmail, switchAccount]);

  return (
    <Panel title="Account" icon={mdiAccountCircleOutline}>
      <select
        aria-label="Signed in as"
        value={currentEmail}
        disabled={isSwitching}
        onChange={({ target }) => startTransition(() => switchAccount(target.value))}
      >
        {ACCOUNTS.map(({ email, label }) => (
          <option key={email} value={email}>
            {label}
          </option>
        ))}
        {!ACCOUNTS.some(({ email }) => email === currentEmail) && <option>{currentEmail}</option>}
      </select>
      <p className="hint">
        {currentEmail && (
          <>
            {currentEmail}
            <br />
          </>
        )}
        Password: <code>{SAMPLE_PASSWORD}</code>
      </p>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </Panel>
  );
}
