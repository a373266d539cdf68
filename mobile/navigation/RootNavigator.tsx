import { NavigationContainer, type Theme } from '@react-navigation/native'
import { useRef, useState, type ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import { PaywallContext } from '@/context/PaywallContext'
import { useDeepLinks } from './links/useDeepLinks'
import { navigationRef, RootStack } from './RootStack'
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

interface RootNavigatorProps {
  theme: Theme
}

const RootNavigator = ({ theme }: RootNavigatorProps): ReactElement => {
  const interruptedActionRef = useRef<(() => void) | null>(null)
  const [isReady, setIsReady] = useState(false)
  useDeepLinks(isReady)

  return (
    <NavigationContainer ref={navigationRef} theme={theme} onReady={() => setIsReady(true)}>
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
    </NavigationContainer>
  )
}

export default RootNavigator
