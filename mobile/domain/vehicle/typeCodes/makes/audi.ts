import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 7–8 are the type. An S version shares its base model's type and decodes as that model. */
const MODELS = createModelTable(7, [
  ['89 8A 8C', '80', null, 1986],
  ['44 4A', '100', null, 1982, 1994],
  ['8X GB', 'A1', 'hatchback', 2010],
  ['8Z', 'A2', 'hatchback', 1999],
  ['8L 8P', 'A3', 'hatchback', 1996],
  ['8V GY', 'A3', null, 2012],
  ['8D 8E 8H', 'A4', null, 1994],
  ['8K F4', 'A4', null, 2007],
  ['8F 8T F5 FU', 'A5', null, 2007],
  ['4A 4B 4F', 'A6', null, 1995],
  ['4G F2', ['A6', 'A7'], null, 2010],
  ['4D 4E', 'A8', 'sedan', 1994],
  ['4H F8', 'A8', 'sedan', 2009],
  ['GA', 'Q2', 'suv', 2016],
  ['8U F3', 'Q3', 'suv', 2011],
  ['FZ', 'Q4 e-tron', 'suv', 2021],
  ['8R FY GU', 'Q5', 'suv', 2008],
  ['4L 4M', 'Q7', 'suv', 2005],
  ['F1', 'Q8', 'suv', 2018],
  ['GE', 'e-tron', 'suv', 2018],
  ['8N 8J FV', 'TT', null, 1998],
])

/** The RS versions have the same types under Audi Sport's manufacturer code. */
const SPORT_MODELS = createModelTable(7, [
  ['8P 8V GY', 'RS3', null, 2011],
  ['8D 8E 8K F4', 'RS4', null, 2000],
  ['8F 8T F5', 'RS5', null, 2010],
  ['4B 4F', 'RS6', null, 2002],
  ['4G F2', ['RS6', 'RS7'], null, 2013],
  ['8U F3', 'RS Q3', 'suv', 2013],
  ['F1', 'RS Q8', 'suv', 2019],
  ['42 FX', 'R8', null, 2006],
])

export const AUDI_FORMATS: VinFormat[] = [
  { make: 'Audi', pattern: /^WUAZZZ/, yearPosition: 10, tables: [SPORT_MODELS] },
  {
    make: 'Audi',
    pattern: /^(WAU|TRU)ZZZ|^XW8ZZZ[48]/,
    yearPosition: 10,
    tables: [MODELS, createEngineTable(7, [['FZ GE', 0, 'electric']])],
  },
]
