import { authScreens, legalScreens } from '../features/auth';
import { ScreenStack } from './ScreenStack';

const SCREENS = { ...authScreens, ...legalScreens };

export function AuthStack({ hasSessionExpired }) {
  return (
    <ScreenStack
      screens={SCREENS}
      initialRouteName={hasSessionExpired ? 'SignIn' : 'Welcome'}
    />
  );
}
