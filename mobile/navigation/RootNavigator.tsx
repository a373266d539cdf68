import { useRef, type ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import { PaywallContext } from '@/context/PaywallContext'
import { RootStack } from './RootStack'
import { coreRoutes } from './routes/coreRoutes'
import { garageRoutes } from './routes/garageRoutes'
import { mapPackRoutes } from './routes/mapPackRoutes'
import { destinationsRoutes } from './routes/destinationsRoutes'
import { guidanceRoutes } from './routes/guidanceRoutes'
import { parkingRoutes } from './routes/parkingRoutes'
import { troubleCodesRoutes } from './routes/troubleCodesRoutes'
import { scannerRoutes } from './routes/scannerRoutes'
import { deadlinesRoutes } from './routes/deadlinesRoutes'
import { noticesRoutes } from './routes/noticesRoutes'
import { documentsRoutes } from './routes/documentsRoutes'
import { importCostsRoutes } from './routes/importCostsRoutes'
import TabNavigator from './TabNavigator'

const RootNavigator = (): ReactElement => {
  const interruptedActionRef = useRef<(() => void) | null>(null)
  return (
    <PaywallContext value={interruptedActionRef}>
      <Portal.Host>
        <RootStack.Navigator screenOptions={{ headerShown: false }}>
          <RootStack.Screen name="Tabs" component={TabNavigator} />
          {coreRoutes}
          {garageRoutes}
          {mapPackRoutes}
          {destinationsRoutes}
          {guidanceRoutes}
          {parkingRoutes}
          {troubleCodesRoutes}
          {scannerRoutes}
          {deadlinesRoutes}
          {noticesRoutes}
          {documentsRoutes}
          {importCostsRoutes}
        </RootStack.Navigator>
      </Portal.Host>
    </PaywallContext>
  )
}

export default RootNavigator
