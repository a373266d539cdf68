import { useAppNavigation } from '@/navigation/useAppNavigation'

/** Returns the action that opens the listings behind a model year's local median. */
export const useOpenListings = ({ make, model }: { make: string; model: string }): ((year: number) => void) => {
  const navigation = useAppNavigation()
  return (year) =>
    navigation.navigate('Market', { filters: { make, model, yearFrom: year, yearTo: year, customsCleared: true } })
}
