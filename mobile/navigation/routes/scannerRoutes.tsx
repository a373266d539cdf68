import ObdConnectScreen from '@/screens/scanner/connect/ObdConnectScreen'
import ScanHistoryScreen from '@/screens/scanner/history/ScanHistoryScreen'
import LiveDataScreen from '@/screens/scanner/liveData/LiveDataScreen'
import PrePurchaseScreen from '@/screens/scanner/prePurchase/PrePurchaseScreen'
import ScanResultScreen from '@/screens/scanner/result/ScanResultScreen'
import { RootStack } from '../RootStack'

export type ScannerRouteParams = {
  /** `nextScreen` opens above the result. `vehicleId` is the vehicle from whose history the scan starts. */
  ObdConnect: { nextScreen?: 'LiveData' | 'PrePurchase'; vehicleId?: string | null } | undefined
  ScanResult: { scanId: string }
  LiveData: { scanId: string }
  PrePurchase: { scanId: string }
  ScanHistory: { vehicleId: string } | undefined
}

export const scannerRoutes = (
  <>
    <RootStack.Screen name="ObdConnect" component={ObdConnectScreen} />
    <RootStack.Screen name="ScanResult" component={ScanResultScreen} />
    <RootStack.Screen name="LiveData" component={LiveDataScreen} />
    <RootStack.Screen name="PrePurchase" component={PrePurchaseScreen} />
    <RootStack.Screen name="ScanHistory" component={ScanHistoryScreen} />
  </>
)
