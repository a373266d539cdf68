import { usePreventRemove, type NavigationAction } from '@react-navigation/native'
import { useState, type ReactElement } from 'react'
import { Keyboard } from 'react-native'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import ConfirmDialog from '../overlays/ConfirmDialog'

interface DiscardGuardProps {
  /** Pass false while the form is being saved, so that leaving after the save asks nothing. */
  hasUnsavedChanges: boolean
}

/** Asks before the screen closes with unsaved input, by the back arrow, a swipe or Android's back button. */
const DiscardGuard = ({ hasUnsavedChanges }: DiscardGuardProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    Keyboard.dismiss()
    setBlockedAction(data.action)
  })

  return (
    <ConfirmDialog
      isVisible={blockedAction !== null}
      title={t('common.discardTitle')}
      message={t('common.discardMessage')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('common.keepEditing')}
      isDestructive
      onConfirm={() => blockedAction && navigation.dispatch(blockedAction)}
      onCancel={() => setBlockedAction(null)}
    />
  )
}

export default DiscardGuard
