import { useState, type ReactElement } from 'react'
import ActionButton from '@/components/ActionButton'
import Banner from '@/components/Banner'
import { useStores } from '@/context/RuntimeContext'
import { useAsyncAction } from '@/hooks/useAsyncAction'
import { useCurrentPosition } from '@/hooks/useCurrentPosition'
import { useLocale } from '@/hooks/useLocale'
import { usePaidFeatureLink } from '@/hooks/usePaidFeatureLink'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Saves the current position in one tap, at the end of a trip. */
const SaveParkingOffer = (): ReactElement => {
  const { t } = useLocale()
  const navigation = useAppNavigation()
  const { parking } = useStores()
  const { fix } = useCurrentPosition()
  const [isSaved, setIsSaved] = useState(false)
  const openParking = (): void => navigation.navigate('Parking')

  const [saveSpot, isSaving] = useAsyncAction(async () => {
    await parking.getState().saveSpot(fix, '')
    setIsSaved(true)
  })
  const { isLocked, onPress } = usePaidFeatureLink('parking', fix ? saveSpot : openParking)

  if (isSaved) {
    return (
      <Banner
        tone="success"
        message={t('parking.saved')}
        action={{ label: t('parking.addNote'), onPress: openParking }}
      />
    )
  }
  return (
    <ActionButton
      variant="outlined"
      icon={isLocked ? 'lock' : 'parking'}
      label={t('parking.saveSpot')}
      isBusy={isSaving}
      onPress={onPress}
    />
  )
}

export default SaveParkingOffer
