import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import Icon from '@/components/Icon'
import ListCard from '@/components/ListCard'
import ListRow from '@/components/ListRow'
import Sheet from '@/components/overlays/Sheet'
import { useStores } from '@/context/RuntimeContext'
import type { ParkingSpot } from '@/domain/parking/parkingSpot'
import { useAccess } from '@/hooks/useAccess'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useLocale } from '@/hooks/useLocale'
import { useNow } from '@/hooks/useNow'
import { useTravelFormat } from '@/hooks/useTravelFormat'
import NoteField from './NoteField'

interface SpotDetailsCardProps {
  spot: ParkingSpot
}

const SpotDetailsCard = ({ spot }: SpotDetailsCardProps): ReactElement => {
  const { t, formatRecentTime } = useLocale()
  const { formatDuration } = useTravelFormat()
  const now = useNow()
  const { parking } = useStores()
  const { runWithAccess } = useAccess()
  const [note, setNote] = useState(spot.note)
  const [isEditing, setIsEditing] = useState(false)
  const [saveNote, isSaving] = useAsyncAction(async () => {
    await parking.getState().updateNote(note)
    setIsEditing(false)
  })
  const parkedS = (now.getTime() - Date.parse(spot.savedAt)) / 1000

  return (
    <ListCard>
      <ListRow
        icon="note-text-outline"
        title={spot.note || t('parking.addNote')}
        subtitle={t(spot.note ? 'common.note' : 'parking.notePlaceholder')}
        trailing={<Icon name="pencil-outline" color="textSecondary" />}
        onPress={() => runWithAccess('parking', () => setIsEditing(true))}
      />
      <ListRow
        icon="clock-outline"
        title={t('parking.timeAgo', { duration: formatDuration(parkedS) })}
        subtitle={t('parking.parkedAt', { time: formatRecentTime(spot.savedAt, now) })}
      />
      <Sheet title={t('parking.title')} isVisible={isEditing} onClose={() => setIsEditing(false)}>
        <NoteField autoFocus value={note} onChangeText={setNote} onSubmitEditing={() => saveNote()} />
        <ActionButton label={t('common.save')} isBusy={isSaving} onPress={saveNote} />
      </Sheet>
    </ListCard>
  )
}

export default SpotDetailsCard
