import type { ReactElement } from 'react'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import { showToast } from '@/components/ToastHost'
import { useStores } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'

interface MakePrimaryCardProps {
  vehicleId: string
}

const MakePrimaryCard = ({ vehicleId }: MakePrimaryCardProps): ReactElement => {
  const { t } = useLocale()
  const { garage } = useStores()
  const [makePrimary] = useAsyncAction(async () => {
    await garage.getState().setPrimaryVehicle(vehicleId)
    showToast('success', t('garage.madePrimary'))
  })

  return (
    <ListCard>
      <ListRow
        icon="star-outline"
        title={t('garage.makePrimary')}
        subtitle={t('garage.makePrimaryHint')}
        trailing={false}
        onPress={makePrimary}
      />
    </ListCard>
  )
}

export default MakePrimaryCard
