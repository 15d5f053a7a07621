import { useState } from 'react';

import { createPublicClient } from '../../../src/api/httpClient';
import { fetchMe } from '../../../src/api/session';
import accounts from '../../demo/accounts.json';
import { config } from '../config';
import { PENDING_SESSION_KEY, type PendingSession } from '../launchOptions';

const http = createPublicClient(config.apiUrl);

export function DemoLogins({ onSignIn }: { onSignIn(): void }) {
  const [errorMessage, setErrorMessage] = useState('');

  async function signInAs(email: string): Promise<void> {
    try {
      const { data: tokens } = await http.post('/auth/login', {
        email,
        password: accounts.password,
      });
      const me = await fetchMe(http, tokens.access);
      const session: PendingSession = { me, tokens };
      sessionStorage.setItem(PENDING_SESSION_KEY, JSON.stringify(session));
      setErrorMessage('');
      onSignIn();
    } catch (error) {
      setErrorMessage(`Sign-in as ${email} failed: ${error}`);
    }
  }

  return (
    <section>
      <h2>Demo logins</h2>
      {accounts.logins.map(({ name, email }) => (
        <div key={email} className="field">
          {email}
          <button onClick={() => signInAs(email)}>Sign in as {name}</button>
        </div>
      ))}
      {errorMessage && <p role="alert">{errorMessage}</p>}
      <p className="hint">
        The password is {accounts.password}. Mailed codes print in the terminal.
        Each browser tab is a phone of its own:{' '}
        <a href="/" target="_blank" rel="noopener">
          open another phone
        </a>
        .
      </p>
      <p className="hint">
        <a href={`${config.apiUrl}/console/`} target="_blank" rel="noreferrer">
          Moderation console
        </a>
        : {accounts.moderatorEmail}, the same password and the{' '}
        <a
          href={`${config.apiUrl}/dev/otp/${accounts.moderatorEmail}`}
          target="_blank"
          rel="noreferrer"
        >
          current one-time code
        </a>
        .
      </p>
    </section>
  );
}
