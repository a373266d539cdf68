import type { ReactElement } from 'react'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import EmptyGarageCard from '@/components/states/EmptyGarageCard'
import { useStores } from '@/context/RuntimeContext'
import { useLocale } from '@/hooks/useLocale'
import { useVehicles } from '@/hooks/useVehicles'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { refreshGarageValues } from '@/stores/workflows/refreshGarageValues'
import NextDeadlineCard from '../deadlines/NextDeadlineCard'
import NoticeBell from '../notices/NoticeBell'
import TipCard from '../tips/TipCard'
import StorageWarning from './StorageWarning'
import ToolGrid from './ToolGrid'
import VehicleHero from './VehicleHero'

const HomeScreen = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const stores = useStores()
  const primaryVehicle = useVehicles().at(0)

  return (
    <ScrollScreen
      title={t('common.myCar')}
      onRefresh={() => refreshGarageValues(stores, 0)}
      actions={
        <>
          <NoticeBell />
          <IconButton
            icon="cog-outline"
            label={t('settings.title')}
            color="onAppBar"
            onPress={() => navigation.navigate('Settings')}
          />
        </>
      }
    >
      {primaryVehicle ? <VehicleHero vehicle={primaryVehicle} /> : <EmptyGarageCard />}
      {primaryVehicle && <NextDeadlineCard vehicle={primaryVehicle} />}
      <StorageWarning />
      <ToolGrid />
      <TipCard />
    </ScrollScreen>
  )
}

export default HomeScreen
