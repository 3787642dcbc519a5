import NetInfo from '@react-native-community/netinfo';

export interface Network {
  /** Reports whether the phone has a network, on every change. Returns the function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void;
}

export function createDeviceNetwork(): Network {
  // NetInfo would otherwise poll a third-party host. Requests to the backend show reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
