import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { create } from 'zustand';

export const useConnection = create<{ online: boolean }>(() => ({ online: true }));

/** Only a plain "not connected" is offline. A connection that is slow or leads nowhere shows as failed requests. */
function take({ isConnected }: NetworkState): void {
  useConnection.setState({ online: isConnected !== false });
}

export async function checkConnection(): Promise<void> {
  take(await getNetworkStateAsync().catch(() => ({})));
}

export function watchConnection(): () => void {
  const subscription = addNetworkStateListener(take);
  return () => subscription.remove();
}
