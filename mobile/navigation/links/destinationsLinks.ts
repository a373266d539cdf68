import { StackActions } from '@react-navigation/native'
import { MAX_SHARED_TEXT_LENGTH } from '@/domain/mapLinks/parseSharedText'
import { navigationRef } from '../RootStack'
import { openTab, type DeepLink } from './DeepLink'

/** Back leads to the Navigator tab, or to the screen that was open, which may hold a trip or unsaved input. */
export const openSharedText = (text: string): void => {
  if (navigationRef.getRootState()?.routes.length === 1) {
    openTab('Map')
  }
  navigationRef.dispatch(StackActions.push('SharedLink', { text: text.slice(0, MAX_SHARED_TEXT_LENGTH) }))
}

export const destinationsLinks: DeepLink[] = [
  { pattern: /^(?:geo|google\.navigation):.*/is, openScreen: ([url]) => openSharedText(url) },
  {
    // The native module crashes on a URL without a fragment.
    pattern: /^carvalue:\/\/dataUrl=\w+(?:\?[\w=&-]*)?#(?:text|weburl)$/,
    openScreen: ([url], { dependencies }) => dependencies.shareTarget.loadExtensionShare(url),
  },
]
