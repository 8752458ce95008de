import { useEffect, useState } from 'react';

import { AppProviders } from './app-providers';
import { getDeviceLanguage, i18n } from './i18n';
import { ConnectionBanner } from './navigation/connection-banner';
import { ErrorBoundary } from './navigation/error-boundary';
import { RootNavigator } from './navigation/root-navigator';
import { useInviteLinks } from './navigation/use-invite-links';
import { usePlatform, type Platform } from './platform';
import { persistCacheChanges } from './queries/client';
import { restoreSession } from './queries/session';
import { useDeviceConnection } from './queries/use-server-connection';
import { usePreferencesStore } from './stores/preferences-store';
import { useAppFonts } from './theme';

export function App({ platform }: { platform: Platform }) {
  const areFontsLoaded = useAppFonts();
  const isRestored = useRestoredSession(platform);
  const language = usePreferencesStore((preferences) => preferences.language);

  useEffect(() => void i18n.changeLanguage(language ?? getDeviceLanguage()), [language]);

  return (
    <AppProviders platform={platform}>{areFontsLoaded && isRestored && <Content />}</AppProviders>
  );
}

function useRestoredSession(platform: Platform) {
  const [isRestored, setIsRestored] = useState(false);

  useEffect(() => {
    // Unreadable storage leaves the user signed out, which is better than an endless splash screen.
    void restoreSession(platform)
      .catch(platform.crashReporter.captureError)
      .then(() => setIsRestored(true));
  }, [platform]);

  return isRestored;
}

function Content() {
  const platform = usePlatform();
  useDeviceConnection();
  useInviteLinks();
  useEffect(() => persistCacheChanges(), []);
  useEffect(() => platform.hideSplashScreen(), [platform]);

  return (
    <ErrorBoundary onError={platform.crashReporter.captureError}>
      <ConnectionBanner>
        <RootNavigator />
      </ConnectionBanner>
    </ErrorBoundary>
  );
}
