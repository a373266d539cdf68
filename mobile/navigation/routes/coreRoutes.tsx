import type { PaidFeature } from '@/domain/entitlement/access'
import PaywallScreen from '@/screens/paywall/PaywallScreen'
import LegalScreen from '@/screens/settings/LegalScreen'
import type { LegalPage } from '@/screens/settings/legalPages'
import SettingsScreen from '@/screens/settings/SettingsScreen'
import { RootStack } from '../RootStack'

export type CoreRouteParams = {
  Settings: undefined
  Legal: { page: LegalPage }
  Paywall: { feature: PaidFeature } | undefined
}

export const coreRoutes = (
  <>
    <RootStack.Screen name="Settings" component={SettingsScreen} />
    <RootStack.Screen name="Legal" component={LegalScreen} />
    <RootStack.Screen name="Paywall" component={PaywallScreen} options={{ animation: 'slide_from_bottom' }} />
  </>
)
