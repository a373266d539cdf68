import type { ReactElement } from 'react'
import { useLocale } from '@/hooks/useLocale'
import { useOpenAppSettings } from '@/hooks/useOpenAppSettings'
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
  const openSettings = useOpenAppSettings()
  return (
    <StateCard
      {...stateProps}
      action={{ label: t('common.openSettings'), icon: 'cog-outline', onPress: openSettings }}
    />
  )
}

export default PermissionCard
