import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../api/useIsOnline';
import { useTheme } from '../../theme';
import { useToast } from '../overlays/overlayContexts';

/** Returns a `refreshControl` element that spins until the promise of `onRefresh` settles. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const { showError } = useToast();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } catch (error) {
      showError(error);
    } finally {
      setIsRefreshing(false);
    }
  }

  if (!onRefresh) {
    return undefined;
  }
  return (
    <RefreshControl
      // An offline refetch stays pending until the network returns.
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      tintColor={colors.accentText}
      colors={[colors.onAccent]}
      progressBackgroundColor={colors.accent}
    />
  );
}
