import { z } from 'zod'
import { destinationSchema, type Destination } from './destination'

export const PLACE_KINDS = ['home', 'work', 'custom'] as const
export type PlaceKind = (typeof PLACE_KINDS)[number]

export const MAX_PLACE_LABEL_LENGTH = 40

/** There is at most one home and one work place. Their `label` is empty, because it follows the app language. */
export interface PlaceDetails extends Destination {
  kind: PlaceKind
}

export interface Place extends PlaceDetails {
  id: string
}

/** The kinds that the place with `placeId`, or a new place, can take without replacing another. */
export const listAvailableKinds = (places: Place[], placeId?: string): PlaceKind[] =>
  PLACE_KINDS.filter(
    (kind) => kind === 'custom' || !places.some((place) => place.kind === kind && place.id !== placeId),
  )

export const placeFormSchema = z
  .object({
    kind: z.enum(PLACE_KINDS),
    label: z.string().trim().max(MAX_PLACE_LABEL_LENGTH),
    location: destinationSchema.omit({ label: true }),
  })
  .refine(({ kind, label }) => kind !== 'custom' || label !== '', { path: ['label'] })
  .transform(({ kind, label, location }): PlaceDetails => ({
    kind,
    label: kind === 'custom' ? label : '',
    ...location,
  }))

export type PlaceFormValues = z.input<typeof placeFormSchema>
