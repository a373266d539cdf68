import { StackActions } from '@react-navigation/native'
import { Keyboard } from 'react-native'
import type { Destination } from '@/domain/destinations/destination'
import type { PlaceKind } from '@/domain/destinations/place'
import { useAppNavigation } from '@/navigation/useAppNavigation'

/** What the location that the user chooses becomes. */
export type SelectionTarget = { role: 'destination' | 'start' } | { role: 'place'; kind: PlaceKind }

/** Returns the function that takes a chosen location to the screen that needs it. */
export const useSelectLocation = (target: SelectionTarget): ((location: Destination) => void) => {
  const navigation = useAppNavigation()
  return (location) => {
    Keyboard.dismiss()
    if (target.role === 'place') {
      // Without a form below it in the stack, `popTo` replaces the current screen with one.
      navigation.popTo('PlaceForm', { kind: target.kind, location }, { merge: true })
    } else if (target.role === 'start') {
      navigation.dispatch(StackActions.popTo('RoutePreview', { start: location }, { merge: true }))
    } else {
      navigation.navigate('RoutePreview', { destination: location })
    }
  }
}
