export type VehiclePaint = 'white' | 'orange' | 'graphite' | 'silver'

/** The two stops of a vertical gradient. */
export interface GradientColors {
  top: string
  bottom: string
}

export const VEHICLE_PAINTS: Record<VehiclePaint, GradientColors> = {
  white: { top: '#FFFFFF', bottom: '#C9CED6' },
  orange: { top: '#FF9448', bottom: '#DE5A0C' },
  graphite: { top: '#737E8F', bottom: '#414957' },
  silver: { top: '#E1E5EB', bottom: '#A4ACB9' },
}

export const GLASS_COLORS: GradientColors = { top: '#3B4554', bottom: '#1C2027' }

/** The same for every paint and in both themes. */
export const PART_COLORS = {
  shadow: '#000000',
  highlight: '#FFFFFF',
  trim: '#31343B',
  headlight: '#3A4250',
  runningLight: '#EAF4FF',
  taillight: '#C0281F',
  wheelWell: '#0E0F12',
  tyre: '#2E3036',
  rim: '#D7DBE1',
  rimOpening: '#43464D',
  hub: '#777C85',
} as const
