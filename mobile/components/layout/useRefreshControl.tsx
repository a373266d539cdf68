import type { ReactElement } from 'react'
import { RefreshControl, type RefreshControlProps } from 'react-native'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useColors } from '@/hooks/useColors'

/** Returns the pull-to-refresh control for a scroll view, or undefined without `onRefresh`. */
export const useRefreshControl = (
  onRefresh?: () => Promise<unknown>,
): ReactElement<RefreshControlProps> | undefined => {
  const colors = useColors()
  const [runRefresh, isRefreshing] = useAsyncAction(async () => onRefresh?.(), 'common.actionFailed')
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing}
        onRefresh={runRefresh}
        colors={[colors.primary]}
        tintColor={colors.primary}
        progressBackgroundColor={colors.surface}
      />
    )
  )
}
