import type { BodyType } from '@/domain/vehicle/vehicle'

/** A widget cannot mount `VehicleArtwork`, so `npm run assets:build` renders it to these files. */
export const WIDGET_ARTWORK: Record<BodyType, number> = {
  sedan: require('../assets/widgets/sedan.png'),
  hatchback: require('../assets/widgets/hatchback.png'),
  suv: require('../assets/widgets/suv.png'),
  van: require('../assets/widgets/van.png'),
  pickup: require('../assets/widgets/pickup.png'),
}
