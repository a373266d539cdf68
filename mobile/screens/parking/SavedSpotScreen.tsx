import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import IconButton from '@/components/IconButton'
import ScrollScreen from '@/components/layout/ScrollScreen'
import DeleteDialog from '@/components/overlays/DeleteDialog'
import ReadOnlyBanner from '@/components/states/ReadOnlyBanner'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import { getLocationLink, type ParkingSpot, type Position } from '@/domain/parking/parkingSpot'
import { useAccess } from '@/hooks/useAccess'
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
  const { isReadOnly } = useAccess()
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false)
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
      footer={
        <ActionButton variant="outlined" label={t('parking.clear')} onPress={() => setIsConfirmingDeletion(true)} />
      }
    >
      {isReadOnly && <ReadOnlyBanner feature="parking" />}
      {!spot.position && (
        <StateCard icon="satellite-variant" title={t('parking.noteOnlyTitle')} message={t('parking.noteOnlyMessage')} />
      )}
      {spot.position &&
        (isLocationDenied ? <LocationDeniedCard /> : <ReturnPathCard parked={spot.position} current={position} />)}
      <SpotDetailsCard spot={spot} />
      {isConfirmingDeletion && (
        <DeleteDialog
          title={t('parking.clearTitle')}
          message={t('parking.clearMessage')}
          onDelete={parking.getState().clearSpot}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </ScrollScreen>
  )
}

export default SavedSpotScreen
