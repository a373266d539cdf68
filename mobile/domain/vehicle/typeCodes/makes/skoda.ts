import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the body and positions 7–8 are the type. */
const MODELS = createModelTable(4, [
  ['...1U', 'Octavia', 'hatchback', 1996],
  ['...1Z ...5E ...NE ...NX', 'Octavia', 'hatchback', 2004],
  ['[MNT]..5J', 'Roomster', 'van', 2006],
  ['...6Y', 'Fabia', null, 1999],
  ['...5J ...NJ ...PJ', 'Fabia', 'hatchback', 2007],
  ['...3U', 'Superb', 'sedan', 2001],
  ['...3[TV] ...N[PZ]', 'Superb', 'hatchback', 2008],
  ['...NH', 'Rapid', 'hatchback', 2012],
  ['E..6[157]', 'Felicia', null, 1994],
  ['...AA', 'Citigo', 'hatchback', 2011],
  ['E..NW', 'Scala', 'hatchback', 2019],
  ['G..NW', 'Kamiq', 'suv', 2019],
  ['...5L', 'Yeti', 'suv', 2009],
  ['...NU', 'Karoq', 'suv', 2017],
  ['...NS ...PS', 'Kodiaq', 'suv', 2016],
])

export const SKODA_FORMATS: VinFormat[] = [
  { make: 'Skoda', pattern: /^TMB|^XW8[^Z]/, yearPosition: 10, tables: [MODELS] },
]
