import type { MarketFilters } from '@/domain/market/marketFilters'
import MarketFiltersScreen from '@/screens/market/MarketFiltersScreen'
import MarketScreen from '@/screens/market/MarketScreen'
import VehicleDetailScreen from '@/screens/vehicleDetail/VehicleDetailScreen'
import VehicleFormScreen from '@/screens/vehicleForm/VehicleFormScreen'
import { RootStack } from '../RootStack'

export type GarageRouteParams = {
  VehicleForm: { vehicleId: string } | undefined
  VehicleDetail: { vehicleId: string }
  Market: { filters: MarketFilters } | undefined
  MarketFilters: { filters: MarketFilters }
}

export const garageRoutes = (
  <>
    <RootStack.Screen name="VehicleForm" component={VehicleFormScreen} />
    <RootStack.Screen name="VehicleDetail" component={VehicleDetailScreen} />
    <RootStack.Screen name="Market" component={MarketScreen} />
    <RootStack.Screen name="MarketFilters" component={MarketFiltersScreen} />
  </>
)
