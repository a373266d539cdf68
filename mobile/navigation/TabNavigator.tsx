import { createBottomTabNavigator } from '@react-navigation/bottom-tabs'
import type { ReactElement } from 'react'
import { useOpenGuidanceScreen } from '@/screens/guidance/useOpenGuidanceScreen'
import type { TabParams } from './routeTypes'
import TabBar from './TabBar'
import { TABS } from './tabs'

const Tab = createBottomTabNavigator<TabParams>()

const TabNavigator = (): ReactElement => {
  useOpenGuidanceScreen()
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      {TABS.map(({ name, component }) => (
        <Tab.Screen key={name} name={name} component={component} />
      ))}
    </Tab.Navigator>
  )
}

export default TabNavigator
