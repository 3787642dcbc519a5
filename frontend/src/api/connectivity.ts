import { create } from 'zustand';

const useConnectivityStore = create(() => ({ isOnline: true }));

/** Whether the backend answered the latest request and the phone still has a network. */
export function useIsOnline(): boolean {
  return useConnectivityStore((state) => state.isOnline);
}

export function setIsOnline(isOnline: boolean): void {
  useConnectivityStore.setState({ isOnline });
}
