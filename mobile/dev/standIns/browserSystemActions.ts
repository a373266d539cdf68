import type { SystemActions } from '@/adapters/system/SystemActions'
import { showToast } from '@/components/ToastHost'
import { createControls } from '../createControls'

export const sharingControls = createControls('sharing', { lastSharedText: '' })

export const browserSystemActions: SystemActions = {
  openUrl: async (url) => {
    window.open(url, '_blank', 'noopener')
  },
  openAppSettings: async () => showToast('info', 'In the browser, the developer panel sets permissions.'),
  shareText: async (text) => {
    sharingControls.setState({ lastSharedText: text })
    showToast('info', text)
  },
}
