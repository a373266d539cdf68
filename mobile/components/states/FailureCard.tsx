import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { useRetryOnResume } from '@/hooks/useRetryOnResume'
import type { FailureStatus } from '@/stores/requestStatus'
import StateCard from './StateCard'

interface FailureCardProps {
  status: FailureStatus
  offlineMessage?: string
  /** Also called when the connection returns. */
  onRetry: () => void
}

/** The state of a request that failed with nothing cached to show. */
const FailureCard = ({ status, offlineMessage, onRetry }: FailureCardProps): ReactElement => {
  const { t } = useLocale()
  useRetryOnResume(status, onRetry)
  const action = { label: t('common.tryAgain'), icon: 'refresh', variant: 'outlined', onPress: onRetry } as const

  if (status === 'offline') {
    return (
      <StateCard
        icon="cloud-off-outline"
        title={t('common.needsConnection')}
        message={offlineMessage ?? t('common.needsConnectionMessage')}
        action={action}
      />
    )
  }
  return (
    <StateCard
      icon="alert-circle-outline"
      tone="danger"
      title={t('common.requestFailed')}
      message={t('common.requestFailedMessage')}
      action={action}
    />
  )
}

export default FailureCard
