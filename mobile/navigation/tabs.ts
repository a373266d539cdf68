import type { ComponentType } from 'react'
import type { IconName } from '@/components/Icon'
import type { MessageKey } from '@/lang/i18n'
import GarageScreen from '@/screens/garage/GarageScreen'
import HomeScreen from '@/screens/home/HomeScreen'
import type { TabParams } from './routeTypes'

interface TabDefinition {
  name: keyof TabParams
  labelKey: MessageKey
  icon: IconName
  component: ComponentType
}

export const TABS: TabDefinition[] = [
  { name: 'Home', labelKey: 'common.home', icon: 'home-variant', component: HomeScreen },
  { name: 'Garage', labelKey: 'garage.title', icon: 'garage-variant', component: GarageScreen },
]
