import type { ReactElement } from 'react';

import type { SentCode } from './devServerClient';

export function LatestCodeCard({
  sentCode,
}: {
  sentCode: SentCode | null;
}): ReactElement {
  return (
    <section className="card row">
      <div>
        <h2>Latest sign-in code</h2>
        <p>{sentCode?.email ?? 'No code has been sent yet.'}</p>
      </div>
      {sentCode && <output>{sentCode.code}</output>}
    </section>
  );
}
