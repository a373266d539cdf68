import type { FrameTable } from '../frameTable'

/** Models that Suzuki built and sold in Japan under this badge. */
export const CHEVROLET: FrameTable = {
  make: 'Chevrolet',
  serialLength: 6,
  rows: [
    ['Cruze', 'hatchback', 1328, 'petrol', 'HR51S HR52S'],
    ['Cruze', 'hatchback', 1490, 'petrol', 'HR81S HR82S'],
    ['MW', 'hatchback', 1328, 'petrol', 'ME34S'],
  ],
}
