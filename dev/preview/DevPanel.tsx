import type { ReactElement } from 'react';

import { API_URL } from './devServerClient';
import { LatestCodeCard } from './LatestCodeCard';
import { ServerClockCard } from './ServerClockCard';
import { TestLoginsCard } from './TestLoginsCard';
import { useDevServerState } from './useDevServerState';
import './DevPanel.css';

export function DevPanel({
  onSignedIn,
}: {
  onSignedIn: () => void;
}): ReactElement {
  const serverState = useDevServerState();

  return (
    <aside className="dev-panel">
      <header className="row">
        <h1>MotoBoli</h1>
        <span className="badge">Browser preview</span>
      </header>
      {serverState ? (
        <>
          <TestLoginsCard
            accounts={serverState.accounts}
            onSignedIn={onSignedIn}
          />
          <LatestCodeCard sentCode={serverState.latestCode} />
          <ServerClockCard serverTime={serverState.serverTime} />
        </>
      ) : (
        <section className="card" role="status">
          <h2>Waiting for the dev server</h2>
          <p>Test logins appear when {API_URL} answers.</p>
        </section>
      )}
    </aside>
  );
}
