import type { ReactElement } from 'react'
import { useDependencies } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import type { IconName } from '../Icon'
import StateCard from './StateCard'

interface PermissionCardProps {
  icon: IconName
  title: string
  /** Why the permission is needed. */
  message: string
}

const PermissionCard = (stateProps: PermissionCardProps): ReactElement => {
  const { t } = useLocale()
  const { systemActions } = useDependencies()
  const [openSettings] = useAsyncAction(() => systemActions.openAppSettings(), 'common.actionFailed')
  return (
    <StateCard
      {...stateProps}
      action={{ label: t('common.openSettings'), icon: 'cog-outline', onPress: openSettings }}
    />
  )
}

export default PermissionCard
