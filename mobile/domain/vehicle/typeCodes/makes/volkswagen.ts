import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/**
 * Positions 7–8 are the type and 11 the plant. The Vento and Bora share the Golf's types and decode as a Golf with no
 * body type. The CC and the last Beetle differ from the Passat and Jetta only in their serial number ranges.
 */
const MODELS = createModelTable(7, [
  // Plant M built type 1K as the Jetta, and from 2008 also as the Golf estate, with serial numbers from 200000.
  ['1K..M', 'Jetta', 'sedan', 2005, 2007],
  ['1K..M[01]', 'Jetta', 'sedan', 2008, 2011],
  ['19 1G', 'Golf', 'hatchback', 1983],
  ['1E 1H 1J', 'Golf', null, 1991],
  ['1K 5K 5M AU CD', 'Golf', 'hatchback', 2003],
  ['16..M[5-8]', 'Beetle', 'hatchback', 2012],
  ['1C 1Y 9C', 'Beetle', 'hatchback', 1998],
  ['16 9M BU', 'Jetta', 'sedan', 1999],
  ['3C..E[5-8]', 'CC', 'sedan', 2009, 2014],
  ['31 3A 3B', 'Passat', null, 1988],
  ['3C 3G', 'Passat', null, 2005],
  ['3H', 'Arteon', 'hatchback', 2017],
  ['3D', 'Phaeton', 'sedan', 2002],
  ['80 86 6N', 'Polo', 'hatchback', 1982],
  ['6K', 'Polo', null, 1995],
  ['61', 'Polo', 'sedan', 2010],
  ['9N 6R 6C AW CK', 'Polo', 'hatchback', 2001],
  ['6E 6X', 'Lupo', 'hatchback', 1998],
  ['5Z', 'Fox', 'hatchback', 2004],
  ['AA', 'Up', 'hatchback', 2011],
  ['13', 'Scirocco', 'hatchback', 2008],
  ['1F', 'Eos', 'sedan', 2006],
  ['5N CT', 'Tiguan', 'suv', 2007],
  ['7L 7P CR', 'Touareg', 'suv', 2002],
  ['A1', 'T-Roc', 'suv', 2017],
  ['C1', 'T-Cross', 'suv', 2018],
  ['E1', 'ID.3', 'hatchback', 2019],
  ['E2', 'ID.4', 'suv', 2020],
  ['1T', 'Touran', 'van', 2003],
  ['7M 7N', 'Sharan', 'van', 1995],
  ['9K 9U', 'Caddy', 'van', 1995],
  ['2K SK', 'Caddy', 'van', 2003],
  ['25 70', 'Transporter', 'van', 1980],
  ['7H 7J', 'Transporter', 'van', 2003],
  ['21 28 2D', 'LT', 'van', 1980],
  ['2E 2F SY SZ', 'Crafter', 'van', 2006],
  ['2H T1', 'Amarok', 'pickup', 2010],
])

export const VOLKSWAGEN_FORMATS: VinFormat[] = [
  {
    make: 'Volkswagen',
    // XW8 also assembled Audis, whose types start with 4 or 8.
    pattern: /^(WV[WG1-4]|VWV|AAV|3VW|8AW|9BW)ZZZ|^XW8ZZZ[^48]/,
    yearPosition: 10,
    tables: [MODELS, createEngineTable(7, [['E1 E2', 0, 'electric']])],
  },
]
