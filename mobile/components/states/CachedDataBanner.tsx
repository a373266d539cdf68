import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useRetryOnResume } from '@/hooks/useRetryOnResume'
import type { FailureStatus } from '@/stores/requestStatus'
import Banner from '../Banner'

interface CachedDataBannerProps {
  status: FailureStatus
  fetchedAt: string
  /** Also called when the connection returns. */
  onRetry: () => void
}

/** The state of a request that failed while an earlier answer is on screen. */
const CachedDataBanner = ({ status, fetchedAt, onRetry }: CachedDataBannerProps): ReactElement => {
  const { t, formatRecentTime } = useLocale()
  const time = formatRecentTime(fetchedAt, useNow())
  useRetryOnResume(status, onRetry)

  if (status === 'offline') {
    return <Banner tone="info" icon="cloud-off-outline" message={t('common.cachedOffline', { time })} />
  }
  return (
    <Banner
      tone="warning"
      message={t('common.cachedFailed', { time })}
      action={{ label: t('common.tryAgain'), onPress: onRetry }}
    />
  )
}

export default CachedDataBanner
