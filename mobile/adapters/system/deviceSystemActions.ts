import * as Linking from 'expo-linking'
import { Share } from 'react-native'
import type { SystemActions } from './SystemActions'

export const deviceSystemActions: SystemActions = {
  openUrl: async (url) => {
    await Linking.openURL(url)
  },
  openAppSettings: () => Linking.openSettings(),
  shareText: async (text) => {
    await Share.share({ message: text })
  },
}
