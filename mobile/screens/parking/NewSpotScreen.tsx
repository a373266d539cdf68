import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import DiscardGuard from '@/components/forms/DiscardGuard'
import ScrollScreen from '@/components/layout/ScrollScreen'
import StateCard from '@/components/states/StateCard'
import { useStores } from '@/context/RuntimeContext'
import type { Position } from '@/domain/parking/parkingSpot'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import LocationDeniedCard from './LocationDeniedCard'
import NoteField from './NoteField'
import ParkingArtwork from './ParkingArtwork'
import SignalBanner from './SignalBanner'

interface NewSpotScreenProps {
  position: Position | null
  isLocationDenied: boolean
}

const NewSpotScreen = ({ position, isLocationDenied }: NewSpotScreenProps): ReactElement => {
  const { t } = useLocale()
  const { parking } = useStores()
  const { runWithAccess } = useAccess()
  const [note, setNote] = useState('')
  const [saveSpot, isSaving] = useAsyncAction(() => parking.getState().saveSpot(position, note))
  const hasNote = note.trim() !== ''

  return (
    <ScrollScreen
      title={t('parking.title')}
      footer={
        <ActionButton
          label={t(!position && hasNote ? 'parking.saveNoteOnly' : 'parking.saveSpot')}
          isDisabled={!position && !hasNote}
          isBusy={isSaving}
          onPress={() => runWithAccess('parking', saveSpot)}
        />
      }
    >
      {isLocationDenied ? (
        <LocationDeniedCard />
      ) : (
        <>
          <StateCard artwork={<ParkingArtwork />} title={t('parking.emptyTitle')} message={t('parking.emptyMessage')} />
          <SignalBanner position={position} />
        </>
      )}
      <NoteField value={note} onChangeText={setNote} />
      <DiscardGuard hasUnsavedChanges={hasNote} />
    </ScrollScreen>
  )
}

export default NewSpotScreen
