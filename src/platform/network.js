import { addEventListener, configure } from '@react-native-community/netinfo';

export const network = {
  /** Calls `listener` with whether a network is connected; returns the unsubscribe function. */
  subscribe(listener) {
    // By default NetInfo polls a third party's server to test reachability.
    configure({ reachabilityShouldRun: () => false });
    // `isConnected` is null while the state is unknown.
    return addEventListener(state => listener(state.isConnected !== false));
  },
};
