import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ToolTile from '@/components/ToolTile'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

const ParkingTile = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const hasSpot = useStore(useStores().parking, (state) => state.spot !== null)
  const link = usePaidFeatureLink('parking', () => navigation.navigate('Parking'), hasSpot)
  return <ToolTile label={t('parking.title')} icon="parking" {...link} />
}

export default ParkingTile
