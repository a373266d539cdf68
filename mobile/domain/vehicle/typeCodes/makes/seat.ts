import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 7–8 are the type and 11 the plant. The Córdoba decodes as an Ibiza, and the second Toledo as a Leon. */
const MODELS = createModelTable(7, [
  ['6K 6L 6J', 'Ibiza', null, 1993],
  ['1M', 'Leon', null, 1998],
  ['1P 5F..R', 'Leon', 'hatchback', 2005],
  ['1L NH', 'Toledo', 'hatchback', 1991],
  ['5P', 'Altea', 'hatchback', 2004],
  ['6H', 'Arosa', 'hatchback', 1997],
  ['3R', 'Exeo', null, 2008],
  ['5F..6', 'Ateca', 'suv', 2016],
  ['7M 7N', 'Alhambra', 'van', 1996],
])

/** Types that start with K are excluded, because Cupra uses them under the same manufacturer code. */
export const SEAT_FORMATS: VinFormat[] = [{ make: 'Seat', pattern: /^VSSZZZ[^K]/, yearPosition: 10, tables: [MODELS] }]
