import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import { findExcessOdometerMiles, hasOdometerDecrease, type AuctionHistory } from '@/domain/auction/auctionHistory'
import { convertMileage } from '@/domain/vehicle/mileage'
import { useLocale } from '@/hooks/useLocale'
import { useVehicles } from '@/hooks/useVehicles'

interface OdometerWarningsProps {
  history: AuctionHistory
}

const OdometerWarnings = ({ history }: OdometerWarningsProps): ReactElement => {
  const { t, formatMileage } = useLocale()
  const vehicle = useVehicles().find(({ vin }) => vin === history.vin)
  const excessMiles = vehicle ? findExcessOdometerMiles(history.records, vehicle) : null

  return (
    <>
      {vehicle && excessMiles !== null && (
        <Banner
          tone="danger"
          icon="counter"
          message={t('auction.odometerExceeds', {
            recorded: formatMileage(convertMileage(excessMiles, 'mi', vehicle.mileageUnit), vehicle.mileageUnit),
            present: formatMileage(vehicle.mileage ?? 0, vehicle.mileageUnit),
          })}
        />
      )}
      {hasOdometerDecrease(history.records) && (
        <Banner tone="danger" icon="counter" message={t('auction.odometerDecreased')} />
      )}
    </>
  )
}

export default OdometerWarnings
