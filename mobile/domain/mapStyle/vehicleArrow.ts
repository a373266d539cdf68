/** The car's arrow, in a square of `size` points. The sprite and the screen draw the same shape. */
export const VEHICLE_ARROW = {
  size: 56,
  path: 'M28 12 41 41 28 34.5 15 41Z',
  fill: '#1A73E8',
  outline: '#FFFFFF',
  outlineWidth: 3,
  haloOpacity: 0.22,
} as const
