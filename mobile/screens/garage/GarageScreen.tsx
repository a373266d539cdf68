import { useState, type ReactElement } from 'react'
import { StyleSheet, View } from 'react-native'
import ActionButton from '@/components/ActionButton'
import SearchField from '@/components/forms/SearchField'
import IconButton from '@/components/IconButton'
import CardList from '@/components/layout/CardList'
import ScreenFrame from '@/components/layout/ScreenFrame'
import StateCard from '@/components/states/StateCard'
import SwipeToDelete from '@/components/SwipeToDelete'
import { SPACING } from '@/config/theme.config'
import { useStores } from '@/context/RuntimeContext'
import { searchVehicles } from '@/domain/vehicle/searchVehicles'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useAddVehicle } from '@/hooks/useAddVehicle'
import { useLocale } from '@/hooks/useLocale'
import { useVehicles } from '@/hooks/useVehicles'
import { refreshGarageValues } from '@/stores/workflows/refreshGarageValues'
import DeleteVehicleDialog from './DeleteVehicleDialog'
import EmptyGarageScreen from './EmptyGarageScreen'
import GarageSummary from './GarageSummary'
import GarageTotal from './GarageTotal'
import VehicleCard from './VehicleCard'

const GarageScreen = (): ReactElement => {
  const { t } = useLocale()
  const stores = useStores()
  const vehicles = useVehicles()
  const addVehicle = useAddVehicle()
  /** Null while the search field is hidden. */
  const [query, setQuery] = useState<string | null>(null)
  const [vehicleToDelete, setVehicleToDelete] = useState<Vehicle | null>(null)

  if (vehicles.length === 0) {
    return <EmptyGarageScreen />
  }

  const matchingVehicles = searchVehicles(vehicles, query ?? '')
  const searchHeader =
    matchingVehicles.length > 0 ? (
      <GarageTotal vehicles={matchingVehicles} />
    ) : (
      <StateCard icon="car-search-outline" title={t('garage.noMatchTitle')} message={t('garage.noMatchMessage')} />
    )
  const actions = (
    <>
      {query !== null && (
        <IconButton icon="close" label={t('common.close')} color="onAppBar" onPress={() => setQuery(null)} />
      )}
      {query === null && vehicles.length > 1 && (
        <IconButton icon="magnify" label={t('garage.search')} color="onAppBar" onPress={() => setQuery('')} />
      )}
      <IconButton icon="plus" label={t('garage.addVehicle')} color="onAppBar" onPress={addVehicle} />
    </>
  )

  return (
    <ScreenFrame title={t('garage.title')} actions={actions}>
      {query !== null && (
        <View style={styles.search}>
          <SearchField autoFocus label={t('garage.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      {/* The key starts each query's results at the top. */}
      <CardList
        key={query}
        data={matchingVehicles}
        keyExtractor={({ id }) => id}
        header={query === null ? <GarageSummary /> : searchHeader}
        footer={
          query === null && (
            <ActionButton variant="outlined" icon="plus" label={t('garage.addAnother')} onPress={addVehicle} />
          )
        }
        renderCard={(vehicle) => (
          <SwipeToDelete onDelete={() => setVehicleToDelete(vehicle)}>
            <VehicleCard vehicle={vehicle} />
          </SwipeToDelete>
        )}
        onRefresh={() => refreshGarageValues(stores, 0)}
      />
      {vehicleToDelete && <DeleteVehicleDialog vehicle={vehicleToDelete} onClose={() => setVehicleToDelete(null)} />}
    </ScreenFrame>
  )
}

const styles = StyleSheet.create({
  search: { padding: SPACING.lg, paddingBottom: SPACING.xs },
})

export default GarageScreen
