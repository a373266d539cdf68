import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import FloatingButton from '@/components/map/FloatingButton'
import { useStores } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

const MuteButton = (): ReactElement => {
  const { t } = useLocale()
  const { isMuted, updateSettings } = useStore(useStores().guidanceSettings)
  const [toggleMute] = useAsyncAction(() => updateSettings({ isMuted: !isMuted }))

  return (
    <FloatingButton
      icon={isMuted ? 'volume-off' : 'volume-high'}
      label={t(isMuted ? 'guidance.unmute' : 'guidance.mute')}
      color={isMuted ? 'danger' : 'text'}
      onPress={toggleMute}
    />
  )
}

export default MuteButton
