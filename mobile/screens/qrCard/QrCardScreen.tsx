import { useEffect, useState, type ReactElement } from 'react'
import Banner from '@/components/Banner'
import SelectField from '@/components/forms/SelectField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import EmptyGarageCard from '@/components/states/EmptyGarageCard'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useGarageOptions } from '@/hooks/useGarageOptions'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useLocale } from '@/hooks/useLocale'
import { useNotificationPermission } from '@/hooks/useNotificationPermission'
import { useVehicle, useVehicles } from '@/hooks/useVehicles'
import type { ScreenProps } from '@/navigation/routeTypes'
import { runInBackground } from '@/utils/logError'
import MissingVehicleScreen from '../vehicleDetail/MissingVehicleScreen'
import CardIntroduction from './CardIntroduction'
import CreateCardButton from './CreateCardButton'
import LinkedCard from './LinkedCard'
import { useQrCard, useQrCards } from './useQrCard'

const QrCardScreen = ({ route }: ScreenProps<'QrCard'>): ReactElement => {
  const { t } = useLocale()
  const { qrCards } = useStores()
  const isOnline = useIsOnline()
  const vehicles = useVehicles()
  const garageOptions = useGarageOptions()
  const cards = useQrCards()
  const firstVehicleWithCard = vehicles.find(({ id }) => cards.some(({ vehicleId }) => vehicleId === id))
  const [selectedId, setSelectedId] = useState(firstVehicleWithCard?.id)
  const vehicle = useVehicle(route.params?.vehicleId ?? selectedId ?? vehicles.at(0)?.id)
  const card = useQrCard(vehicle?.id)
  const { status: permissionStatus, requestPermission, changePermission } = useNotificationPermission()

  useEffect(() => void qrCards.getState().syncCards(), [qrCards])

  if (!vehicle) {
    return route.params ? (
      <MissingVehicleScreen />
    ) : (
      <ScrollScreen title={t('qrCard.title')}>
        <EmptyGarageCard />
      </ScrollScreen>
    )
  }

  const isLinked = card !== undefined && card.status !== 'unlinked'
  const footer = !isLinked && (
    <CreateCardButton
      vehicleId={vehicle.id}
      label={t(card ? 'qrCard.replace' : 'qrCard.create')}
      onCreated={() => runInBackground('Requesting the notification permission', requestPermission())}
    />
  )

  return (
    <ScrollScreen title={t('qrCard.title')} footer={footer}>
      {!route.params && vehicles.length > 1 && (
        <SelectField label={t('vehicle.vehicle')} {...garageOptions} value={vehicle.id} onChange={setSelectedId} />
      )}
      {!isOnline && !isLinked && <Banner tone="info" icon="cloud-off-outline" message={t('qrCard.offline')} />}
      {!card && <CardIntroduction bodyType={vehicle.bodyType} />}
      {card?.status === 'unlinked' && (
        <StateCard
          icon="qrcode-remove"
          tone="danger"
          title={t('qrCard.unlinkedTitle')}
          message={t('qrCard.unlinkedMessage', { name: getVehicleName(vehicle) })}
        />
      )}
      {isLinked && (
        <LinkedCard
          card={card}
          vehicleName={getVehicleName(vehicle)}
          permissionStatus={permissionStatus}
          onChangePermission={changePermission}
        />
      )}
      <Banner tone="info" icon="clock-outline" message={t('qrCard.deliveryHint')} />
    </ScrollScreen>
  )
}

export default QrCardScreen
