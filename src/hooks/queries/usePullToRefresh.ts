import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '../../theme/useTheme';

/** Returns RefreshControl's props. The spinner shows for a pull, never for a poll. */
export function usePullToRefresh(refetch: () => unknown): RefreshControlProps {
  const { colors, tones } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return {
    refreshing: isRefreshing,
    onRefresh: handleRefresh,
    tintColor: tones.brand.foreground,
    colors: [tones.brand.foreground],
    progressBackgroundColor: colors.surface,
  };
}
