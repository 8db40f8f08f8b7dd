import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '@/services/interfaces';

// The default reachability check calls a Google host. The app calls its own server only.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network: NetworkMonitor = {
  subscribe: (listener) =>
    NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
