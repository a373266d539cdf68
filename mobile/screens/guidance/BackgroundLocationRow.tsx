import type { ReactElement } from 'react'
import ListRow from '@/components/ListRow'
import { useRuntime } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { usePermission } from '@/hooks/usePermission'

/** Lets a driver who refused background location before the first drive allow it later. */
const BackgroundLocationRow = (): ReactElement => {
  const { dependencies, stores } = useRuntime()
  const { t } = useLocale()
  const [status, requestAccess] = usePermission(dependencies.backgroundLocation.permission)
  const isGranted = status === 'granted'

  const [allowAccess] = useAsyncAction(async () => {
    const canAsk = status !== 'denied' && (await stores.locationPermission.getState().requestAccess()) === 'granted'
    await (canAsk ? requestAccess() : dependencies.systemActions.openAppSettings())
  }, 'common.actionFailed')

  return (
    <ListRow
      icon="cellphone-lock"
      tone={isGranted ? 'success' : 'primary'}
      title={t('guidance.backgroundTitle')}
      subtitle={t(isGranted ? 'guidance.backgroundGranted' : 'guidance.backgroundMessage')}
      onPress={isGranted ? undefined : allowAccess}
    />
  )
}

export default BackgroundLocationRow
