import type { ReactElement } from 'react'
import Icon from '@/components/Icon'
import ListRow from '@/components/ListRow'
import LockMark from '@/components/LockMark'
import { DEADLINE_ICONS } from '@/config/deadlineStyles.config'
import type { RequiredDeadlineType } from '@/domain/deadlines/deadline'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { useAppNavigation } from '@/navigation/useAppNavigation'
import { useDeadlineAccess } from './useDeadlineAccess'

interface DeadlineOfferRowProps {
  vehicle: Vehicle
  type: RequiredDeadlineType
}

/** Invites setting a date that the law requires and `vehicle` lacks. */
const DeadlineOfferRow = ({ vehicle, type }: DeadlineOfferRowProps): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { isTypeLocked, runWithTypeAccess } = useDeadlineAccess(vehicle)
  const openForm = (): void => navigation.navigate('DeadlineForm', { vehicleId: vehicle.id, type })
  return (
    <ListRow
      icon={DEADLINE_ICONS[type]}
      title={t(`deadlines.${type}Offer`)}
      subtitle={t(`deadlines.${type}OfferHint`)}
      trailing={isTypeLocked(type) ? <LockMark /> : <Icon name="plus-circle" color="primary" />}
      onPress={() => runWithTypeAccess(type, openForm)}
    />
  )
}

export default DeadlineOfferRow
