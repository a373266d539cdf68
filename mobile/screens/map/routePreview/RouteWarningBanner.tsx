import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import type { IconName } from '@/components/Icon'
import type { RoadWarningType, RouteWarning } from '@/domain/routing/DrivingRoute'
import { useLocale } from '@/hooks/useLocale'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import { formatRouteWarning } from '@/lang/formatRoute'

interface RouteWarningBannerProps {
  warning: RouteWarning
}

const ROAD_WARNING_ICONS: Record<RoadWarningType, IconName> = {
  unpaved: 'road-variant',
  fourWheelDrive: 'car-lifted-pickup',
  seasonal: 'snowflake',
}

const RouteWarningBanner = ({ warning }: RouteWarningBannerProps): ReactElement => {
  const message = formatRouteWarning(useLocale(), useTravelFormat(), warning)
  if (warning.type === 'nearOccupationLine') {
    return <Banner tone="danger" message={message} />
  }
  return <Banner tone="warning" icon={ROAD_WARNING_ICONS[warning.type]} message={message} />
}

export default RouteWarningBanner
