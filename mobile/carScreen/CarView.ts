// What the car shows around the map. A view is plain JSON data, with every text in the app language.
import type { ScreenVector } from '@/adapters/mapView/MapView'
import type { IconName } from '@/components/Icon'
import type { Destination } from '@/domain/destinations/destination'
import type { LatLon } from '@/domain/geo/LatLon'
import type { NearbyCategory } from '@/domain/mapSearch/categories'
import type { Lane, Maneuver } from '@/domain/routing/DrivingRoute'
import type { TravelDistance } from '@/lang/formatTravel'
import type { StartNotice } from '@/stores/carScreenStore'

export type CarCommand =
  | { type: 'showMap' | 'showDestinations' | 'showSearch' | 'askToEndTrip' | 'endTrip' | 'toggleMute' }
  | { type: 'showOverview' | 'recenterMap' }
  | { type: 'zoomMap'; zoomDelta: number }
  | { type: 'dragMap'; translation: ScreenVector }
  | { type: 'searchText'; query: string }
  | { type: 'findNearby'; category: NearbyCategory }
  | { type: 'selectDestination'; destination: Destination }
  /** From the car's voice assistant or another car app. */
  | { type: 'findDestination'; coordinate: LatLon | null; query: string }
  | { type: 'startTrip'; acceptedNotice?: StartNotice }
  | { type: 'setVisible'; isVisible: boolean }

export interface CarButton {
  label: string
  command: CarCommand
}

export interface CarIconButton extends CarButton {
  icon: IconName
}

export interface CarToolbar {
  mainButton: CarButton
  searchButton: CarIconButton
  iconButtons: [] | [CarIconButton] | [CarIconButton, CarIconButton]
}

export interface CarRow extends CarIconButton {
  detail: string | null
}

export interface CarList {
  kind: 'list'
  title: string
  /** None is empty. */
  sections: { title: string; rows: CarRow[] }[]
}

/** Typing sends `searchText`. */
export interface CarSearch {
  kind: 'search'
  title: string
  query: string
  rows: CarRow[]
}

export interface CarMessage {
  kind: 'message'
  icon: IconName
  title: string
  text: string
  buttons: [CarButton] | [CarButton, CarButton]
}

export interface CarEstimate {
  distance: TravelDistance
  durationS: number
}

export interface CarRoute extends CarEstimate {
  origin: Pick<Destination, 'label' | 'coordinate'>
  destination: Destination
  /** "14:05" */
  arrivalTime: string
}

export interface CarPreview {
  kind: 'preview'
  route: CarRoute
  /** The route's warnings, or else what the estimate is based on. */
  note: string
  /** Precedes the arrival time. */
  arrivalLabel: string
  startButton: CarButton
}

/** Shown over the map. Going back from a page sends `showMap`. */
export type CarPage = CarList | CarSearch | CarMessage | CarPreview

export interface CarManeuver extends CarEstimate {
  maneuver: Maneuver
  instruction: string
  roadName: string | null
  lanes: Lane[]
}

export type CarBanner =
  | { kind: 'maneuver'; next: CarManeuver; chained: CarManeuver | null }
  | { kind: 'status'; icon: IconName; title: string }

export interface CarGuidance {
  tripId: string
  route: CarRoute
  banner: CarBanner
}

export interface CarView {
  toolbar: CarToolbar
  guidance: CarGuidance | null
  page: CarPage | null
}
