import { type ReactElement, useState } from 'react';

import { DevPanel } from './DevPanel';
import './PreviewPage.css';

export function PreviewPage(): ReactElement {
  const [launchCount, setLaunchCount] = useState(0);

  return (
    <div className="preview-page">
      <main className="phone">
        {/* An iframe keeps modals and window dimensions inside the phone. */}
        <iframe
          key={launchCount}
          title="MotoBoli app"
          src={window.location.href}
        />
      </main>
      <DevPanel onSignedIn={() => setLaunchCount(count => count + 1)} />
    </div>
  );
}
