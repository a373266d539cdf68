import type { ReactElement } from 'react'
import Banner from '@/components/Banner'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import SectionHeader from '@/components/SectionHeader'
import SkeletonCard from '@/components/states/SkeletonCard'
import type { BleAddress } from '@/domain/obd/transport/adapterAddress'
import { isLikelyAdapter, type BleDevice } from '@/domain/obd/transport/bleDevices'
import { useLocale } from '@/hooks/useLocale'
import { joinCaption } from '@/lang/locale'

interface BleDeviceListProps {
  /** Empty until the search finds its first device. */
  devices: BleDevice[]
  onSelect: (address: BleAddress) => void
}

const MIN_STRONG_SIGNAL_DBM = -75

const BleDeviceList = ({ devices, onSelect }: BleDeviceListProps): ReactElement => {
  const { t } = useLocale()

  const renderDevice = (device: BleDevice): ReactElement => {
    const { deviceId, name, signalDbm } = device
    const isAdapter = isLikelyAdapter(device)
    const signalText = t(signalDbm >= MIN_STRONG_SIGNAL_DBM ? 'scanner.signal_strong' : 'scanner.signal_weak')
    return (
      <ListRow
        key={deviceId}
        icon={isAdapter ? 'engine' : 'bluetooth'}
        tone={isAdapter ? 'primary' : 'neutral'}
        title={name}
        subtitle={joinCaption(isAdapter && t('scanner.likelyAdapter'), signalText)}
        onPress={() => onSelect({ transport: 'ble', deviceId, name })}
      />
    )
  }

  return (
    <>
      <SectionHeader title={t('scanner.nearbyDevices')} />
      {devices.length === 0 ? <SkeletonCard /> : <ListCard>{devices.map(renderDevice)}</ListCard>}
      <Banner tone="neutral" message={t('scanner.adapterNote')} />
    </>
  )
}

export default BleDeviceList
