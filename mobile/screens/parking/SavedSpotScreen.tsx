import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import ConfirmDialog from '@/components/overlays/ConfirmDialog'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { getPaidFeatureAccess } from '@/domain/entitlement/access'
import { getLocationLink, type ParkingSpot, type Position } from '@/domain/parking/parkingSpot'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useShareText } from '@/hooks/useShareText'
import LocationDeniedCard from './LocationDeniedCard'
import ReturnPathCard from './ReturnPathCard'
import SpotDetailsCard from './SpotDetailsCard'

interface SavedSpotScreenProps {
  spot: ParkingSpot
  position: Position | null
  isLocationDenied: boolean
}

const SavedSpotScreen = ({ spot, position, isLocationDenied }: SavedSpotScreenProps): ReactElement => {
  const { t } = useLocale()
  const { parking } = useStores()
  const shareText = useShareText()
  const { accessContext } = useAccess()
  const [isConfirming, setIsConfirming] = useState(false)
  const [clearSpot, isClearing] = useAsyncAction(() => parking.getState().clearSpot())
  const sharedLines = [t('parking.shareText'), spot.note, spot.position && getLocationLink(spot.position.location)]

  return (
    <ScrollScreen
      title={t('parking.title')}
      actions={
        <IconButton
          icon="share-variant-outline"
          label={t('common.share')}
          color="onAppBar"
          onPress={() => shareText(sharedLines.filter(Boolean).join('\n'))}
        />
      }
      footer={<ActionButton variant="outlined" label={t('parking.clear')} onPress={() => setIsConfirming(true)} />}
    >
      {getPaidFeatureAccess(accessContext, true) === 'readOnly' && <ReadOnlyBanner feature="parking" />}
      {!spot.position && (
        <StateCard icon="satellite-variant" title={t('parking.noteOnlyTitle')} message={t('parking.noteOnlyMessage')} />
      )}
      {spot.position &&
        (isLocationDenied ? <LocationDeniedCard /> : <ReturnPathCard parked={spot.position} current={position} />)}
      <SpotDetailsCard spot={spot} />
      <ConfirmDialog
        isVisible={isConfirming}
        isDestructive
        isBusy={isClearing}
        title={t('parking.clearTitle')}
        message={t('parking.clearMessage')}
        confirmLabel={t('common.delete')}
        onConfirm={clearSpot}
        onCancel={() => setIsConfirming(false)}
      />
    </ScrollScreen>
  )
}

export default SavedSpotScreen
