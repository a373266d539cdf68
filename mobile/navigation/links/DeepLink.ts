import type { Runtime } from '@/runtime/createRuntime'
import { navigationRef } from '../RootStack'
import type { TabParams } from '../routeTypes'

/** One kind of URL that opens the app. Any app can send a URL, so a link opens a screen and changes no data. */
export interface DeepLink {
  /** Tested against the whole URL. */
  pattern: RegExp
  /** Runs once the stores are loaded and the tabs are mounted, so a screen opens above them and Back works. */
  openScreen(match: RegExpExecArray, runtime: Runtime): void
}

/** Closes the screens above the tabs and selects the tab `name`. */
export const openTab = (name: keyof TabParams): void => navigationRef.navigate('Tabs', { screen: name }, { pop: true })
