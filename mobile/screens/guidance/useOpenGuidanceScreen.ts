import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useStores } from '@/context/RuntimeContext'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Shows each trip, whether it was started on the phone, started in the car or resumed after a restart. */
export const useOpenGuidanceScreen = (): void => {
  const navigation = useAppNavigation()
  const tripId = useStore(useStores().trip, (state) => state.trip?.id)

  useEffect(() => {
    if (tripId) {
      navigation.navigate('Guidance', undefined, { pop: true })
    }
  }, [navigation, tripId])
}
