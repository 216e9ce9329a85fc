import { addEventListener, configure } from '@react-native-community/netinfo';

export interface Connectivity {
  isOnline: () => boolean;
  /** Calls `listener` when `isOnline` may have changed. Returns the function that unsubscribes. */
  subscribe: (listener: () => void) => () => void;
}

// By default NetInfo polls a Google address on iOS. The app contacts only its own server.
configure({ reachabilityShouldRun: () => false });

let isConnected = true;

export const deviceConnectivity: Connectivity = {
  isOnline: () => isConnected,
  subscribe: (listener) =>
    addEventListener((state) => {
      // `null` means unknown. Treat it as online, and let a request decide.
      isConnected = state.isConnected !== false;
      listener();
    }),
};
