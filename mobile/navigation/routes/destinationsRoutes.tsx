import type { Destination } from '@/domain/destinations/destination'
import type { PlaceKind } from '@/domain/destinations/place'
import PlaceFormScreen from '@/screens/map/places/PlaceFormScreen'
import PlacesScreen from '@/screens/map/places/PlacesScreen'
import RoutePreviewScreen from '@/screens/map/routePreview/RoutePreviewScreen'
import MapSearchScreen from '@/screens/map/search/MapSearchScreen'
import PointPickerScreen from '@/screens/map/search/PointPickerScreen'
import type { SelectionTarget } from '@/screens/map/search/useSelectLocation'
import SharedLinkScreen from '@/screens/map/SharedLinkScreen'
import type { FailureStatus } from '@/stores/requestStatus'
import { RootStack } from '../RootStack'

export type DestinationsRouteParams = {
  /** `linkFailure` says why a shared short link opened search instead of a route. */
  MapSearch: { target: SelectionTarget; query?: string; linkFailure?: FailureStatus }
  PointPicker: { target: SelectionTarget }
  /** Without `start`, the route begins at the current position. */
  RoutePreview: { destination: Destination; start?: Destination }
  SharedLink: { text: string }
  Places: undefined
  PlaceForm: { placeId?: string; kind?: PlaceKind; location?: Destination }
}

export const destinationsRoutes = (
  <>
    <RootStack.Screen name="MapSearch" component={MapSearchScreen} options={{ animation: 'fade' }} />
    <RootStack.Screen name="PointPicker" component={PointPickerScreen} />
    <RootStack.Screen name="RoutePreview" component={RoutePreviewScreen} />
    <RootStack.Screen name="SharedLink" component={SharedLinkScreen} options={{ animation: 'none' }} />
    <RootStack.Screen name="Places" component={PlacesScreen} />
    <RootStack.Screen name="PlaceForm" component={PlaceFormScreen} />
  </>
)
