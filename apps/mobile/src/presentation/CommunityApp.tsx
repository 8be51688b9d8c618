import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { queryClient } from '../data/cache';
import { restoreSession, useSession } from '../data/session';
import { useSettings } from '../data/settings';
import { readLink } from '../domain/links';
import { watchLinks } from '../infrastructure/device';
import { GestureRoot } from '../infrastructure/gesture-root';
import { CrashGuard } from './components/CrashGuard';
import { FeedbackHost } from './components/FeedbackHost';
import { onDemand } from './components/on-demand';
import { features } from './features';
import { FeaturesContext } from './navigation/registry';
import { AppearanceProvider } from './providers/AppearanceProvider';
import { SignedInApp } from './providers/SignedInApp';
import { useLink } from './stores/link';

const SignInPage = onDemand(() => import('./screens/sign-in/SignInPage'));
const SetupPage = onDemand(() => import('./screens/sign-in/SetupPage'));

function CurrentPart(): ReactElement | null {
  const status = useSession(session => session.status);
  const accountKey = useSettings(settings => settings.accountKey);
  const link = useLink(state => state.link);
  if (status === 'starting') return null;
  if (link?.values.setup)
    return <SetupPage key={link.values.setup} server={link.server} token={link.values.setup} />;
  return status === 'signedIn' ? <SignedInApp key={accountKey} /> : <SignInPage />;
}

export function CommunityApp(): ReactElement {
  useEffect(() => {
    void restoreSession();
    return watchLinks(url => useLink.setState({ link: readLink(url) }));
  }, []);
  return (
    <GestureRoot style={{ flex: 1 }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <QueryClientProvider client={queryClient}>
          <FeaturesContext value={features}>
            <AppearanceProvider>
              <CrashGuard>
                <CurrentPart />
              </CrashGuard>
              <FeedbackHost />
            </AppearanceProvider>
          </FeaturesContext>
        </QueryClientProvider>
      </SafeAreaProvider>
    </GestureRoot>
  );
}
