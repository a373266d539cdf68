import type { ReactElement } from 'react'
import PermissionCard from '@/components/states/PermissionCard'
import { useLocale } from '@/hooks/useLocale'

const LocationDeniedCard = (): ReactElement => {
  const { t } = useLocale()
  return (
    <PermissionCard
      icon="map-marker-off-outline"
      title={t('common.locationDenied')}
      message={t('parking.deniedMessage')}
    />
  )
}

export default LocationDeniedCard
