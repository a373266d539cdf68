import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { useLocale } from '@/hooks/useLocale'
import type { FailureStatus } from '@/stores/requestStatus'

interface LinkFailureBannerProps {
  status: FailureStatus
}

const LinkFailureBanner = ({ status }: LinkFailureBannerProps): ReactElement => {
  const { t } = useLocale()
  return (
    <Banner
      tone="warning"
      icon="link-variant-off"
      message={t(status === 'offline' ? 'map.linkOffline' : 'map.linkFailed')}
    />
  )
}

export default LinkFailureBanner
