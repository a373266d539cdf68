import { useRef, type ReactElement } from 'react'
import { Portal } from 'react-native-paper'
import { PaywallContext } from '@/context/PaywallContext'
import { RootStack } from './RootStack'
import { coreRoutes } from './routes/coreRoutes'
import { garageRoutes } from './routes/garageRoutes'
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
        </RootStack.Navigator>
      </Portal.Host>
    </PaywallContext>
  )
}

export default RootNavigator
