import { useState } from 'react';

import { useAppFonts } from '../../src/theme';
import { SidePanel } from './side-panel';

/** The app runs in an iframe, where the window has the size of a phone. */
export function PreviewShell() {
  const [launchCount, setLaunchCount] = useState(0);
  useAppFonts();

  return (
    <main className="shell">
      <div className="phone-frame">
        <iframe key={launchCount} title="Porukam" src={location.href} allow="clipboard-write" />
      </div>
      <SidePanel onRestart={() => setLaunchCount((count) => count + 1)} />
    </main>
  );
}
