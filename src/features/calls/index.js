import { CallScreen } from './screens/CallScreen';
import { InstantCallScreen } from './screens/InstantCallScreen';
import { InstantCallWaitingScreen } from './screens/InstantCallWaitingScreen';

export { CallProvider } from './components/CallProvider';

export const callsScreens = {
  Call: CallScreen,
  InstantCall: InstantCallScreen,
  InstantCallWaiting: InstantCallWaitingScreen,
};
