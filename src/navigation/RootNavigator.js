import { isActivePlayer } from '@rebond/functions/domain/profile';
import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';
import { AccountProvider } from '../api/AccountProvider';
import { ErrorBoundary } from '../components';
import { features } from '../features';
import { useRevokedSessionCleanup } from '../features/account/hooks/useRevokedSessionCleanup';
import { useSignedInUserId } from '../features/auth/hooks/useSignedInUserId';
import { AccountStatusScreen } from '../features/auth/screens/AccountStatusScreen';
import { OnboardingScreen } from '../features/auth/screens/OnboardingScreen';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { CurrentPlayerContext, useOwnUserQuery } from '../features/players/hooks/useCurrentPlayer';
import { linking, publicRoutes, stackRoutes } from './routes';
import { StackNavigator } from './StackNavigator';
import { TabNavigator } from './TabNavigator';
import { useLinkSource } from './useLinkSource';

const SIGN_IN_ROUTES = [{ name: 'SignIn', component: SignInScreen }, ...publicRoutes];
const ONBOARDING_ROUTES = [{ name: 'Onboarding', component: OnboardingScreen }];
const ACCOUNT_STATUS_ROUTES = [{ name: 'AccountStatus', component: AccountStatusScreen }];
const PLAYER_ROUTES = [{ name: 'Tabs', component: TabNavigator }, ...stackRoutes];
const OVERLAYS = features.map((feature) => feature.Overlay).filter(Boolean);

function AccountNavigator({ isSessionLoaded, linkingOptions }) {
  const isRestoringCache = useIsRestoring();
  const { data: user } = useOwnUserQuery();

  if (isRestoringCache) {
    return null;
  }
  if (user === null) {
    // The form starts with the name of the Google account, which comes with the session.
    return isSessionLoaded && <StackNavigator key="onboarding" routes={ONBOARDING_ROUTES} />;
  }
  if (!isActivePlayer(user)) {
    return <StackNavigator key="accountStatus" routes={ACCOUNT_STATUS_ROUTES} />;
  }
  // Only this stack handles links, so a link received earlier opens after sign-in.
  return (
    <CurrentPlayerContext value={user}>
      <StackNavigator routes={PLAYER_ROUTES} linking={linkingOptions}>
        {OVERLAYS.map((Overlay, index) => (
          <Overlay key={index} />
        ))}
      </StackNavigator>
    </CurrentPlayerContext>
  );
}

/** A crash empties the cache, so that a damaged stored copy cannot crash every start. */
function AccountErrorBoundary({ children }) {
  const queryClient = useQueryClient();
  return <ErrorBoundary onError={() => queryClient.clear()}>{children}</ErrorBoundary>;
}

export function RootNavigator() {
  const { isLoaded, userId } = useSignedInUserId();
  useRevokedSessionCleanup({ isLoaded, userId });
  const linkSource = useLinkSource();
  const linkingOptions = useMemo(() => ({ ...linking, ...linkSource }), [linkSource]);

  if (!userId) {
    return isLoaded && <StackNavigator routes={SIGN_IN_ROUTES} />;
  }
  return (
    <AccountProvider key={userId} userId={userId}>
      <AccountErrorBoundary>
        <AccountNavigator isSessionLoaded={isLoaded} linkingOptions={linkingOptions} />
      </AccountErrorBoundary>
    </AccountProvider>
  );
}
