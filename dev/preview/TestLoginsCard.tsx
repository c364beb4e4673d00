import type { ReactElement } from 'react';

import { browserDeviceAdapters } from '../device/browserDeviceAdapters';
import { createSessionToken, type TestAccount } from './devServerClient';
import { useServerAction } from './useServerAction';

interface TestLoginsCardProps {
  accounts: TestAccount[];
  onSignedIn: () => void;
}

export function TestLoginsCard({
  accounts,
  onSignedIn,
}: TestLoginsCardProps): ReactElement {
  const { runAction, isPending, errorMessage } = useServerAction();

  async function signIn(email: string): Promise<void> {
    const token = await createSessionToken(email);
    // The iframe shares this tab's sessionStorage, which holds the previous account's cache.
    sessionStorage.clear();
    await browserDeviceAdapters.tokenStorage.setToken(token);
    onSignedIn();
  }

  return (
    <section className="card logins">
      <h2>Test logins</h2>
      <p>Click to sign in. Each tab has its own account.</p>
      <ul>
        {accounts.map(({ email, description }) => (
          <li key={email}>
            <button
              disabled={isPending}
              onClick={() => runAction(() => signIn(email))}
            >
              <span className="avatar" aria-hidden>
                {email.charAt(0)}
              </span>
              <span>
                <strong>{email}</strong>
                <small>{description}</small>
              </span>
            </button>
          </li>
        ))}
      </ul>
      {errorMessage && <p role="alert">{errorMessage}</p>}
    </section>
  );
}
