import type { CustomsInput } from '@/domain/customs/estimateCustoms'
import type { AuctionModel } from '@/domain/wallet/importPlan'
import AuctionHistoryScreen from '@/screens/auctionHistory/AuctionHistoryScreen'
import AuctionLookupScreen from '@/screens/auctionHistory/AuctionLookupScreen'
import CustomsScreen from '@/screens/customs/CustomsScreen'
import SavedEstimatesScreen from '@/screens/customs/SavedEstimatesScreen'
import PriceHistoryScreen from '@/screens/priceHistory/PriceHistoryScreen'
import AssumptionsScreen from '@/screens/wallet/AssumptionsScreen'
import LandedCostScreen from '@/screens/wallet/LandedCostScreen'
import WalletScreen from '@/screens/wallet/WalletScreen'
import { RootStack } from '../RootStack'

export type ImportCostsRouteParams = {
  Customs: { vehicleId?: string; input?: CustomsInput } | undefined
  SavedEstimates: undefined
  Wallet: undefined
  LandedCost: { model: AuctionModel; budgetGel: number }
  ImportAssumptions: undefined
  PriceHistory: undefined
  AuctionLookup: { identifier: string } | undefined
  AuctionHistory: { vin: string }
}

export const importCostsRoutes = (
  <>
    <RootStack.Screen name="Customs" component={CustomsScreen} />
    <RootStack.Screen name="SavedEstimates" component={SavedEstimatesScreen} />
    <RootStack.Screen name="Wallet" component={WalletScreen} />
    <RootStack.Screen name="LandedCost" component={LandedCostScreen} />
    <RootStack.Screen name="ImportAssumptions" component={AssumptionsScreen} />
    <RootStack.Screen name="PriceHistory" component={PriceHistoryScreen} />
    <RootStack.Screen name="AuctionLookup" component={AuctionLookupScreen} />
    <RootStack.Screen name="AuctionHistory" component={AuctionHistoryScreen} />
  </>
)
