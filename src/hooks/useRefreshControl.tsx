import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { Colors } from '@/constants/theme';

import { useIsOnline } from './useIsOnline';

/** Spins for a pull only, never for a background refresh. */
export function useRefreshControl(
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined {
  const [isRefreshing, setIsRefreshing] = useState(false);
  const isOnline = useIsOnline();
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      tintColor={Colors.primary}
      colors={[Colors.primary]}
      onRefresh={() => {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
      }}
    />
  );
}
