import Constants from 'expo-constants';

const API_PORT = process.env.EXPO_PUBLIC_DEV_API_PORT ?? '4000';
const CONTROL_PORT = process.env.EXPO_PUBLIC_DEV_CONTROL_PORT ?? '4001';

export interface DevUrls {
  apiUrl: string;
  controlUrl: string;
}

declare global {
  /** Set by browser tests, whose servers listen on ephemeral ports. */
  var phrasefinchDevUrls: DevUrls | undefined;
}

/** Returns the addresses of the dev servers, which run on the machine that served the bundle. */
export function getDevUrls(): DevUrls {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? globalThis.location.hostname;
  return (
    globalThis.phrasefinchDevUrls ?? {
      apiUrl: `http://${hostname}:${API_PORT}`,
      controlUrl: `http://${hostname}:${CONTROL_PORT}`,
    }
  );
}
