import type { ComponentType } from 'react'
import type { IconName } from '@/components/Icon'
import type { MessageKey } from '@/lang/i18n'
import GarageScreen from '@/screens/garage/GarageScreen'
import HomeScreen from '@/screens/home/HomeScreen'
import MapScreen from '@/screens/map/MapScreen'
import ScannerScreen from '@/screens/scanner/ScannerScreen'
import CalendarScreen from '@/screens/deadlines/CalendarScreen'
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
  { name: 'Map', labelKey: 'map.tab', icon: 'navigation-variant', component: MapScreen },
  { name: 'Scanner', labelKey: 'scanner.tab', icon: 'engine', component: ScannerScreen },
  { name: 'Calendar', labelKey: 'deadlines.tab', icon: 'calendar-month', component: CalendarScreen },
]
