import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Models sold under both makes. Position 4 is the body and 5 the platform. */
const DACIA_MODELS = createModelTable(4, [
  ['[L4]S', 'Logan', 'sedan'],
  ['[FK7]S', 'Logan', null],
  ['[B5]S', 'Sandero', 'hatchback'],
  ['HS HJD', 'Duster', 'suv'],
  ['JS', 'Lodgy', 'van'],
  ['[08]S', 'Dokker', 'van'],
])

/** Position 4 is the body and 5 the platform. Models introduced from 2015 have three letters that start with R. */
const RENAULT_MODELS = createModelTable(4, [
  ['[EFJ]L [1-4][FJ]L', 'Trafic', 'van'],
  ['[FHJU]D M[A-F] V[A-E]', 'Master', 'van'],
  ['[FK][CW] RFK', 'Kangoo', 'van'],
  ['J[AMZ] RFA', 'Scenic', 'van'],
  ['J[EK] RFC', 'Espace', 'van'],
  ['L[AM]', 'Megane', 'sedan'],
  ['[BCDK][AMZ]', 'Megane', 'hatchback'],
  ['E[AMZ] RFB', 'Megane', null],
  ['LZ', 'Fluence', 'sedan'],
  ['L[BU]', 'Symbol', 'sedan'],
  ['[BC5]57 [BCS]B [BCK57]R RJA', 'Clio', 'hatchback'],
  ['[BK]56 [BK][GT]', 'Laguna', 'hatchback'],
  ['RFD', 'Talisman', null],
  ['C06 CN AH', 'Twingo', 'hatchback'],
  ['[FJ]P', 'Modus', 'hatchback'],
  ['AG', 'Zoe', 'hatchback'],
  ['2R RJB', 'Captur', 'suv'],
  ['RFE', 'Kadjar', 'suv'],
  ['VY RZG', 'Koleos', 'suv'],
  ['RJL', 'Arkana', 'suv'],
])

export const RENAULT_FORMATS: VinFormat[] = [
  {
    make: 'Renault',
    pattern: /^(VF1|X7L|VF8JE)/,
    tables: [RENAULT_MODELS, DACIA_MODELS, createEngineTable(4, [['AG', 0, 'electric']])],
  },
  { make: 'Dacia', pattern: /^UU1/, tables: [DACIA_MODELS] },
]
