import { createEngineTable, createFieldTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** To 1997: positions 8–9 are a model number. */
const NUMBERED_MODELS = createModelTable(8, [
  ['3[3-9] 4[3-9]', 'Kadett', null, 1984, 1993],
  ['5[67]', 'Astra', 'sedan', 1991],
  ['5[1-589]', 'Astra', 'hatchback', 1991],
  ['36 8[67]', 'Vectra', 'sedan', 1988],
  ['3[18] 8[89]', 'Vectra', 'hatchback', 1988],
  ['85', 'Calibra', 'hatchback', 1989],
  ['7[389] 9', 'Corsa', 'hatchback', 1982],
  ['71', 'Combo', 'van', 1993],
  ['75', 'Tigra', 'hatchback', 1994],
  ['1[679] 2[5-7]', 'Omega', 'sedan', 1986],
  ['2[1-3] 6[67]', 'Omega', 'hatchback', 1986],
])

/** From 1998: positions 5–6 are the platform, 7 the trim and 8–9 the body. */
const PLATFORM_MODELS = createModelTable(5, [
  ['TG.75 AH.75', 'Zafira', 'van', 1998],
  ['T[FG] AH', 'Astra', 'hatchback', 1997],
  ['ZC.48', 'Signum', 'hatchback', 2002],
  ['JB ZC', 'Vectra', 'hatchback', 1997],
  ['VB', 'Omega', 'hatchback', 1997],
  ['XC.75', 'Meriva', 'van', 2002],
  ['SB.25 XC.06 XC.25', 'Combo', 'van', 1997],
  ['SB.07 XC.97', 'Tigra', 'hatchback', 1997],
  ['SB SD XC XE', 'Corsa', 'hatchback', 1997],
  ['HA HB', 'Agila', 'hatchback', 2000],
  ['6B', 'Frontera', 'suv', 1998],
  ['MA', 'Adam', 'hatchback', 2012],
])

const SEDAN_BODIES = createFieldTable(8, [['19 69', { bodyType: 'sedan' }]])

/** Vans, and cars introduced from 2006: position 4 is the model line and 6 the body. */
const MODEL_LINES = createModelTable(4, [
  ['[EFJ1-4]7', 'Vivaro', 'van', 2001],
  ['[FJU]9 M[RS] V[RS]', 'Movano', 'van', 1998],
  ['6[TVW] E[A-Z]', 'Combo', 'van', 2011],
  ['P.9', 'Zafira', 'van', 2011],
  ['P.5', 'Astra', 'sedan', 2009],
  ['P.[2368] B.[68]', 'Astra', 'hatchback', 2009],
  ['G.5', 'Insignia', 'sedan', 2008],
  ['G Z.[68]', 'Insignia', null, 2008],
  ['S.9', 'Meriva', 'van', 2010],
  ['D.6E', 'Karl', 'hatchback', 2015],
  ['W.3', 'Cascada', 'sedan', 2013],
  ['J.7', 'Mokka', 'suv', 2012],
  ['L[A-Z]', 'Antara', 'suv', 2006],
  ['7.9', 'Crossland', 'suv', 2017],
  ['Z.[A-Z]', 'Grandland', 'suv', 2017],
])

const STELLANTIS_MODELS = createModelTable(3, [
  ['KU[BHP]', 'Corsa', 'hatchback', 2019],
  ['KU[DKS]', 'Mokka', 'suv', 2020],
  ['KF', 'Astra', 'hatchback', 2021],
  ['EV', 'Vivaro', 'van', 2019],
])

export const OPEL_FORMATS: VinFormat[] = [
  { make: 'Opel', pattern: /^(W0L|VSX)0000/, yearPosition: 10, tables: [NUMBERED_MODELS] },
  { make: 'Opel', pattern: /^(W0[LV]|XWF|XUF|Y6D)0[A-Z]/, yearPosition: 10, tables: [PLATFORM_MODELS, SEDAN_BODIES] },
  {
    make: 'Opel',
    pattern: /^W0[LV][^0]|^X[UW]F[GPS]/,
    yearPosition: 10,
    tables: [
      MODEL_LINES,
      createEngineTable(4, [
        ['P...C', 1364, 'petrol'],
        ['P.[2568].D', 1598, 'petrol'],
      ]),
    ],
  },
  { make: 'Opel', pattern: /^VXK|^VXEV/, yearPosition: 10, tables: [STELLANTIS_MODELS] },
]
