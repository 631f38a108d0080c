type Listener = (state: { isConnected: boolean }) => void;

export const network = {
  isConnected: true,
  listeners: new Set<Listener>(),

  setConnected(isConnected: boolean) {
    network.isConnected = isConnected;
    for (const listener of network.listeners) listener({ isConnected });
  },

  reset() {
    network.isConnected = true;
    network.listeners.clear();
  },
};

export const getNetworkStateAsync = async () => ({ isConnected: network.isConnected });

export function addNetworkStateListener(listener: Listener) {
  network.listeners.add(listener);
  return { remove: () => network.listeners.delete(listener) };
}
