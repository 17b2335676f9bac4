import { NavigationContainer } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { AccountProviders } from '../providers/AccountProviders';
import { AnonymousProviders } from '../providers/AnonymousProviders';
import { selectSession } from '../store/sessionSlice';
import { createNavigationTheme, useTheme } from '../theme';
import { AuthStack } from './AuthStack';
import { linking } from './linking';
import { SignedInStack } from './SignedInStack';

export function RootStack() {
  const { userId, token, hasExpired } = useSelector(selectSession);
  const theme = useTheme();

  return (
    <NavigationContainer theme={createNavigationTheme(theme)} linking={linking}>
      {token ? (
        <AccountProviders key={token} userId={userId} token={token}>
          <SignedInStack />
        </AccountProviders>
      ) : (
        <AnonymousProviders>
          <AuthStack hasSessionExpired={hasExpired} />
        </AnonymousProviders>
      )}
    </NavigationContainer>
  );
}
