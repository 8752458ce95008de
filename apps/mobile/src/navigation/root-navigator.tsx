import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Portal } from 'react-native-paper';

import { AccountContext, useCities, useUserQuery } from '../queries/account';
import { useSessionStore } from '../stores/session-store';
import { CodeScreen } from '../screens/auth/code-screen';
import { PhoneScreen } from '../screens/auth/phone-screen';
import { SignUpScreen } from '../screens/auth/sign-up-screen';
import { StartupScreen } from '../screens/auth/startup-screen';
import { MainNavigator } from './main-navigator';
import { NavigationRoot } from './navigation-root';
import type { AuthRoutes } from './routes';

const AuthStack = createNativeStackNavigator<AuthRoutes>();

/** Selects sign-in, sign-up or the signed-in app. */
export function RootNavigator() {
  const token = useSessionStore((session) => session.token);
  return token ? <SessionNavigator key={token} /> : <AuthNavigator />;
}

function AuthNavigator() {
  return (
    <NavigationRoot>
      <AuthStack.Navigator screenOptions={{ headerShown: false }}>
        <AuthStack.Screen name="Phone" component={PhoneScreen} />
        <AuthStack.Screen name="Code" component={CodeScreen} />
      </AuthStack.Navigator>
    </NavigationRoot>
  );
}

function SessionNavigator() {
  const { data: user, error: userError } = useUserQuery();
  const { data: cities, error: citiesError } = useCities();
  const account = useMemo(() => {
    const city = cities?.find(({ id }) => id === user?.cityId);
    return user && city && { user, city };
  }, [user, cities]);

  if (user === null && cities) {
    return <SignUpScreen cities={cities} />;
  }
  if (!account) {
    return <StartupScreen error={userError ?? citiesError} />;
  }
  // Dialogs render in the nearest portal host, and this one is inside the account's context.
  return (
    <AccountContext value={account}>
      <Portal.Host>
        <MainNavigator key={account.user.role} />
      </Portal.Host>
    </AccountContext>
  );
}
