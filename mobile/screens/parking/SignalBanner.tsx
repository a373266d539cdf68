import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { isPoorPosition, type Position } from '@/domain/parking/parkingSpot'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'

interface SignalBannerProps {
  position: Position | null
}

const SignalBanner = ({ position }: SignalBannerProps): ReactElement => {
  const { t } = useLocale()
  const { formatDistance } = useTravelFormat()
  if (!position) {
    return <Banner tone="info" icon="satellite-variant" message={t('parking.noFix')} />
  }
  const distance = formatDistance(position.accuracyM)
  return isPoorPosition(position) ? (
    <Banner tone="warning" message={t('parking.poorFix', { distance })} />
  ) : (
    <Banner tone="success" icon="crosshairs-gps" message={t('parking.goodFix', { distance })} />
  )
}

export default SignalBanner
