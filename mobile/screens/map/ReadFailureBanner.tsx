import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { useLocale } from '@/hooks/useLocale'

interface ReadFailureBannerProps {
  onRetry: () => void
}

const ReadFailureBanner = ({ onRetry }: ReadFailureBannerProps): ReactElement => {
  const { t } = useLocale()
  return (
    <Banner tone="danger" message={t('map.readFailed')} action={{ label: t('common.tryAgain'), onPress: onRetry }} />
  )
}

export default ReadFailureBanner
