import { createEngineTable, createModelTable, createSteeringTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'
import { MERCEDES_BENZ_ENGINES } from './mercedesBenzEngines'

/** Positions 4–6 are the series, 7 the body and 8–9 the engine. */
const MODELS = createModelTable(4, [
  ['1771', 'A-Class', 'sedan'],
  ['168 169 176 177', 'A-Class', 'hatchback'],
  ['242 245 246 2470', 'B-Class', 'hatchback'],
  ['201', '190', 'sedan'],
  ['2049', 'GLK', 'suv'],
  // The CLC continued the Sports Coupé's code at plant E.
  ['2037...E', 'CLC', 'hatchback'],
  ['202.[7-9] 2037 20[3-6]2', 'C-Class', 'hatchback'],
  ['20[2-6]', 'C-Class', 'sedan'],
  ['124.[89] 21[0-4][26]', 'E-Class', 'hatchback'],
  ['124 207 21[0-4] 238', 'E-Class', 'sedan'],
  ['1400[67] 215 216', 'CL', 'sedan'],
  ['126 140 217 22[0-3]', 'S-Class', 'sedan'],
  ['117 118', 'CLA', 'sedan'],
  ['236', 'CLE', 'sedan'],
  ['208 209', 'CLK', 'sedan'],
  ['218 219 257', 'CLS', 'sedan'],
  ['107 129 23[0-2]', 'SL', 'sedan'],
  ['17[0-2]', 'SLK', 'sedan'],
  ['190 192 290', 'AMG GT', 'sedan'],
  ['156 2477', 'GLA', 'suv'],
  ['2476', 'GLB', 'suv'],
  ['253 254', 'GLC', 'suv'],
  ['16606[34] 167[13] 292', 'GLE', 'suv'],
  ['163 1641 1660', 'M-Class', 'suv'],
  ['1679', 'GLS', 'suv'],
  ['1648 1668', 'GL', 'suv'],
  ['46[0135]', 'G-Class', 'suv'],
  ['2437', 'EQA', 'suv'],
  ['2436', 'EQB', 'suv'],
  ['293', 'EQC', 'suv'],
  ['294 295', 'EQE', null],
  ['296 297', 'EQS', null],
  ['470', 'X-Class', 'pickup'],
  ['251', 'R-Class', 'van'],
  ['414', 'Vaneo', 'van'],
  ['415', 'Citan', 'van'],
  ['6382 4478', 'V-Class', 'van'],
  ['6398 63971', 'Viano', 'van'],
  ['638 639 447', 'Vito', 'van'],
  ['90[1-79] 910', 'Sprinter', 'van'],
])

const STEERING_SIDES = createSteeringTable(10, { left: '1', right: '2' })

export const MERCEDES_BENZ_FORMATS: VinFormat[] = [
  {
    make: 'Mercedes-Benz',
    pattern: /^(WD[3A-F]|W1[KNV]|VSA|Z9M|8AC)\d{6}/,
    tables: [MODELS, MERCEDES_BENZ_ENGINES, STEERING_SIDES],
  },
  {
    make: 'Smart',
    pattern: /^(WME|W1A)45\d{4}/,
    tables: [
      createModelTable(4, [
        ['450 451 453[34]', 'Fortwo', 'hatchback'],
        ['4530 454', 'Forfour', 'hatchback'],
        ['452', 'Roadster', null],
      ]),
      createEngineTable(4, [
        ['45[01].0[01]', 799, 'diesel'],
        ['451.3[1-4] 451.80 453.4[12]', 999, 'petrol'],
        ['453.44 453.62', 898, 'petrol'],
        ['452', 698, 'petrol'],
        ['45[13].9', 0, 'electric'],
      ]),
      STEERING_SIDES,
    ],
  },
  {
    make: 'Smart',
    pattern: /^WME01M/,
    yearPosition: 10,
    tables: [createModelTable(4, [['01M', 'Fortwo', 'hatchback', 1998]])],
  },
]
