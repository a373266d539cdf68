import type { ReactElement } from 'react'
import { useStore } from 'zustand'
import ListRow from '@/components/ListRow'
import { useStores } from '@/context/RuntimeContext'
import type { Vehicle } from '@/domain/vehicle/vehicle'
import { useLocale } from '@/hooks/useLocale'
import { formatTetri } from '@/lang/formatMoney'
import { joinCaption } from '@/lang/locale'
import { useCustomsLink } from './useCustomsLink'

interface VehicleCustomsRowProps {
  vehicle: Vehicle
}

const VehicleCustomsRow = ({ vehicle }: VehicleCustomsRowProps): ReactElement => {
  const locale = useLocale()
  const link = useCustomsLink(vehicle.id)
  const estimate = useStore(useStores().customs, (state) =>
    state.estimates.find(({ vehicleId }) => vehicleId === vehicle.id),
  )
  const subtitle = estimate
    ? joinCaption(formatTetri(locale, estimate.totalTetri), locale.formatDate(estimate.importDate))
    : locale.t('customs.rowHint')
  return <ListRow icon="calculator-variant-outline" title={locale.t('customs.title')} subtitle={subtitle} {...link} />
}

export default VehicleCustomsRow
