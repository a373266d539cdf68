import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'
import { createKoreanFormats } from './koreanFormats'

/** Position 4 is the model line, 5 the trim and 6 the body: 4 for a sedan, 3 or 5 for a hatchback. */
const MODELS = createModelTable(1, [
  ['KMHA MALA[A-C]', 'Atos', 'hatchback', 1997],
  ['MALA NLH[AD]', 'i10', 'hatchback', 2007],
  ['KMHB', 'Getz', 'hatchback', 2002],
  ['NLHB.8', 'Bayon', 'suv', 2021],
  ['MALB NLHB', 'i20', 'hatchback', 2008],
  ['KMHCF', 'Sonata', 'sedan', 1993, 1998],
  ['KMHE KMHWF[23]', 'Sonata', 'sedan', 1998],
  ['KMHL[0-9]4', 'Sonata', 'sedan', 2019],
  ['KMHC[0-9]5', 'Ioniq', 'hatchback', 2016],
  ['KMHK[L-R]', 'Ioniq 5', 'suv', 2021],
  ['Z94[CK]', 'Solaris', null, 2010],
  ['KMHV NLHV', 'Accent', null, 1994],
  ['KMHC.4 NLHC.4', 'Accent', 'sedan', 1999],
  ['KMHC NLHC', 'Accent', 'hatchback', 1999],
  ['KMHH[A-E]8 TMAH[A-E]8', 'Kona', 'suv', 2023],
  ['KMHK[0-9] TMAK', 'Kona', 'suv', 2017],
  ['...D[A-C0-9][358] ...H[0-9][58] TMAH', 'i30', 'hatchback', 2007],
  ['KMHL[A-D]', 'i40', null, 2011],
  ['KMHJ[FW]', 'Elantra', null, 1991, 2000],
  ['KMHD.4 KMHL[L-S]4', 'Elantra', 'sedan', 2000],
  ['KMHD', 'Elantra', null, 2000],
  ['KMHF', 'Grandeur', 'sedan', 1998],
  ['KMHG[CMN]', 'Genesis', 'sedan', 2008],
  ['KMHGH', 'Equus', 'sedan', 2009],
  ['KMHJG', 'Coupe', null, 1996, 2002],
  ['KMHH[MN]', 'Coupe', null, 2001],
  ['KMHT', 'Veloster', 'hatchback', 2011],
  ['TMAJ[TU] U5Y[JZ][TU]', 'ix35', 'suv', 2009],
  ['KMHJ.8 TMAJ', 'Tucson', 'suv', 2004],
  ['KMHS TMAS KMHP[0-9]', 'Santa Fe', 'suv', 2000],
  ['KMHN[MN]', 'Terracan', 'suv', 2001],
  ['KMHN[TU]', 'Veracruz', 'suv', 2006],
  ['KMHR[0-9]', 'Palisade', 'suv', 2018],
  ['KMHR[BC]', 'Venue', 'suv', 2019],
  ['Z94G', 'Creta', 'suv', 2016],
  ['KMXK', 'Galloper', 'suv', 1991],
  ['...P[MN]', 'Matrix', 'van', 2001],
  ['TMAP', 'ix20', 'van', 2010],
  ['KMHM.8', 'Trajet', 'van', 1999, 2008],
  ['KM[FHJ]W', 'H-1', 'van', 1997],
  ['KM[FH]Y', 'Staria', 'van', 2021],
  ['KMFZ', 'Porter', 'pickup', 2004],
])

/** The meaning of position 8 depends on the model. */
const ENGINES = createEngineTable(1, [
  // Getz and Accent
  ['KMHB[TU]..G', 1086, 'petrol'],
  ['KMHB[TU]..H', 1341, 'petrol'],
  ['KMHB[TU]..D', 1399, 'petrol'],
  ['KMHB[TU]..B', 1599, 'petrol'],
  ['...C[TU]..[BC]', 1396, 'petrol'],
  ['...C[TU]..D', 1591, 'petrol'],
  // Elantra and i30
  ['...D[GH0-9]..U', 1582, 'diesel'],
  ['...D[BC]..C', 1396, 'petrol'],
  ['...D[BC]..D ...D[GH]..[CD] ...D[TU]..B', 1591, 'petrol'],
  ['...D[MN]..B', 1599, 'petrol'],
  ['...D[GH23]..E', 1797, 'petrol'],
  ['...D[MNTU]..D', 1975, 'petrol'],
  // Sonata
  ['KMHE[BCTU]..B', 1998, 'petrol'],
  ['KMHE[BCTU]..C', 2359, 'petrol'],
  ['KMHE[BC]..[LM] KMHE[TU]..M KMHE[2-5]..D', 1998, 'lpg'],
  // Tucson and ix35
  ['...J[TU]..U', 1685, 'diesel'],
  ['...J[MN]..V', 1991, 'diesel'],
  ['...J[TU]..V ...J[2-5]..A', 1995, 'diesel'],
  ['...J[MN]..B', 1975, 'petrol'],
  ['...J[TU]..B ...J[2-5]..[34]', 1998, 'petrol'],
  ['...J[MN]..D', 2656, 'petrol'],
  // Santa Fe, Terracan and H-1
  ['...S[BCGH]..V', 1991, 'diesel'],
  ['...S[GHSTUW]..U', 1995, 'diesel'],
  ['...S[GHJ]..W', 2188, 'diesel'],
  ['...S[GHJSTUW]..X', 2199, 'diesel'],
  ['...W...[JK]', 2497, 'diesel'],
  ['KMHN[MN]..X', 2902, 'diesel'],
  ['...S[BCGH]..D', 2656, 'petrol'],
  // Ioniq and Kona
  ['KMHC[0-9]5.[CD]', 1580, 'hybrid'],
  ['KMHC[0-9]5.[HJ] KMHK[0-9]..G KMHK[L-R]', 0, 'electric'],
])

/** Z94 and U5Y also build Kias, and TMA built the Kia Venga. */
const MANUFACTURER_PATTERN = /^(KM[FHJX]|MAL|NLH|TMA[^E]|Z94(C[TU]|[GK])|U5Y[JZ][TU])/

export const HYUNDAI_FORMATS: VinFormat[] = createKoreanFormats('Hyundai', MANUFACTURER_PATTERN, MODELS, ENGINES)
