import { navigationRef } from '../RootStack'
import { openTab, type DeepLink } from './DeepLink'

export const deadlinesLinks: DeepLink[] = [
  { pattern: /^carvalue:\/\/calendar$/, openScreen: () => openTab('Calendar') },
  {
    pattern: /^carvalue:\/\/deadline\/([\w-]+)$/,
    openScreen: ([, deadlineId]) => navigationRef.navigate('Deadline', { deadlineId }),
  },
]
