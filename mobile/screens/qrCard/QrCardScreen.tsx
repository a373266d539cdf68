import { useEffect, useState, type ReactElement } from 'react'
import Banner from '@/components/Banner'
import SelectField from '@/components/forms/SelectField'
import ScrollScreen from '@/components/layout/ScrollScreen'
import EmptyGarageCard from '@/components/states/EmptyGarageCard'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { getPaidFeatureAccess } from '@/domain/entitlement/access'
import { getVehicleName } from '@/domain/vehicle/vehicle'
import { useAccess } from '@/hooks/useAccess'
import { useIsOnline } from '@/hooks/useIsOnline'
import { useLocale } from '@/hooks/useLocale'
import { useVehicle, useVehicles } from '@/hooks/useVehicles'
import { joinCaption } from '@/lang/locale'
import type { ScreenProps } from '@/navigation/routeTypes'
import { runInBackground } from '@/utils/logError'
import { useReminderPermission } from '../deadlines/useReminderPermission'
import MissingVehicleScreen from '../vehicleDetail/MissingVehicleScreen'
import CardActions from './CardActions'
import CardIntroduction from './CardIntroduction'
import CardSummary from './CardSummary'
import CreateCardButton from './CreateCardButton'
import { useQrCard } from './useQrCard'

const QrCardScreen = ({ route }: ScreenProps<'QrCard'>): ReactElement => {
  const { t } = useLocale()
  const { qrCards } = useStores()
  const { accessContext } = useAccess()
  const isOnline = useIsOnline()
  const vehicles = useVehicles()
  const [selectedId, setSelectedId] = useState<string>()
  const vehicle = useVehicle(route.params?.vehicleId ?? selectedId ?? vehicles.at(0)?.id)
  const card = useQrCard(vehicle?.id)
  const { status: permissionStatus, requestPermission, changePermission } = useReminderPermission()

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
        <SelectField
          label={t('vehicle.vehicle')}
          options={vehicles.map((item) => ({ value: item.id, label: joinCaption(getVehicleName(item), item.year) }))}
          value={vehicle.id}
          onChange={setSelectedId}
        />
      )}
      {getPaidFeatureAccess(accessContext, isLinked) === 'readOnly' && <ReadOnlyBanner feature="qrCard" />}
      {!isOnline && <Banner tone="warning" icon="cloud-off-outline" message={t('qrCard.offline')} />}
      {card?.status === 'active' && permissionStatus && permissionStatus !== 'granted' && (
        <Banner
          tone="warning"
          icon="bell-off-outline"
          message={t('qrCard.notificationsOff')}
          action={{
            label: t(permissionStatus === 'denied' ? 'common.openSettings' : 'deadlines.allowNotifications'),
            onPress: changePermission,
          }}
        />
      )}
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
        <>
          <CardSummary card={card} vehicleName={getVehicleName(vehicle)} />
          <CardActions card={card} />
        </>
      )}
      <Banner tone="info" icon="clock-outline" message={t('qrCard.deliveryHint')} />
    </ScrollScreen>
  )
}

export default QrCardScreen
