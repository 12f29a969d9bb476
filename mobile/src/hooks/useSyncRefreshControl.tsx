import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { useTheme } from '../theme';
import { useSyncNow } from './useSyncNow';

/** Returns a scroll view's `refreshControl`, which runs "Sync now". */
export function useSyncRefreshControl(): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const [syncNow, isRunning] = useSyncNow();
  return (
    <RefreshControl
      refreshing={isRunning}
      onRefresh={syncNow}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
