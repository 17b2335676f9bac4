import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

/** Makes React Query refetch when the network returns and when the app enters the foreground. */
export function connectQueryManagers(network) {
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(setFocused => {
    const subscription = AppState.addEventListener('change', state =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
}
