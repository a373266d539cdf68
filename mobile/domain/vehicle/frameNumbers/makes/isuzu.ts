import type { FrameTable } from '../frameTable'

export const ISUZU: FrameTable = {
  make: 'Isuzu',
  serialLength: 7,
  rows: [
    ['Bighorn', 'suv', 3165, 'petrol', 'UBS25'],
    ['Bighorn', 'suv', 3494, 'petrol', 'UBS26'],
    ['Bighorn', 'suv', 2999, 'diesel', 'UBS73'],
    ['Bighorn', 'suv', 3059, 'diesel', 'UBS69'],
    ['Wizard', 'suv', 3165, 'petrol', 'UES25'],
    ['Wizard', 'suv', 2999, 'diesel', 'UES73'],
  ],
}
