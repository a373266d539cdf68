import type { NavigatorScreenParams } from '@react-navigation/native'
import type { NativeStackScreenProps } from '@react-navigation/native-stack'
import type { CoreRouteParams } from './routes/coreRoutes'
import type { GarageRouteParams } from './routes/garageRoutes'
import type { MapPackRouteParams } from './routes/mapPackRoutes'
import type { DestinationsRouteParams } from './routes/destinationsRoutes'
import type { GuidanceRouteParams } from './routes/guidanceRoutes'
import type { ParkingRouteParams } from './routes/parkingRoutes'
import type { TroubleCodesRouteParams } from './routes/troubleCodesRoutes'
import type { ScannerRouteParams } from './routes/scannerRoutes'
import type { DeadlinesRouteParams } from './routes/deadlinesRoutes'
import type { NoticesRouteParams } from './routes/noticesRoutes'
import type { DocumentsRouteParams } from './routes/documentsRoutes'
import type { ImportCostsRouteParams } from './routes/importCostsRoutes'

export type TabParams = {
  Home: undefined
  Garage: undefined
  Map: undefined
  Scanner: undefined
  Calendar: undefined
}

export type RootStackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & CoreRouteParams &
  GarageRouteParams &
  MapPackRouteParams &
  DestinationsRouteParams &
  GuidanceRouteParams &
  ParkingRouteParams &
  TroubleCodesRouteParams &
  ScannerRouteParams &
  DeadlinesRouteParams &
  NoticesRouteParams &
  DocumentsRouteParams &
  ImportCostsRouteParams

export type ScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<RootStackParams, Name>
