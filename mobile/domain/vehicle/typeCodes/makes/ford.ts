import { createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the body, 5–6 are `XX`, 7–8 the plant and 9 the model line. */
const MODELS = createModelTable(4, [
  ['[YZ1-3]XXTT[FG] .XXTA[0-9X]', 'Transit Custom', 'van', 2012],
  ['.XXTTP .XXWPG', 'Transit Connect', 'van', 2002],
  ['.XXTAC', 'Transit Courier', 'van', 2014],
  ['.XX..V', 'Transit', 'van', 1985],
  ['.XXTT[FGR] .XXGBF .XXBDF .XXES[FG]', 'Transit', 'van', 2000],
  ['[EM]XXGCD .XXGCE [HJ]XXWPB', 'C-Max', 'van', 2003],
  ['RXXGCD .XXWPM .XXESM', 'Kuga', 'suv', 2008],
  ['DXXEEB', 'Mondeo', 'sedan', 2009],
  ['[4FH]XXGCD [4FH]XXWPD [4H]XXEED [4M]XXGC[BC] MXXEEB', 'Focus', 'sedan', 1998],
  ['.XXGC[BCDH] .XXWPD .XXEE[BD]', 'Focus', 'hatchback', 1998],
  ['.XXGBB', 'Mondeo', null, 1993, 2014],
  ['.XXGBB', 'Sierra', null, 1985, 1992],
  ['[DEF]XXWPC', 'Mondeo', null, 2014],
  ['SXXGBW JXXWPC', 'S-Max', 'van', 2006],
  ['.XXPS[SW]', 'Galaxy', 'van', 1995],
  ['MXXGBW KXXWPC', 'Galaxy', 'van', 2006],
  ['UXXGAJ', 'Fusion', 'hatchback', 2002],
  ['.XX[BG]A[FJ] .XXWP[FJ]', 'Fiesta', 'hatchback', 1989],
  ['.XXGA[HK]', 'Fiesta', 'hatchback', 2012],
  ['.XXWPR .XXLTR', 'Ka', 'hatchback', 1996],
  ['.XXG[CK]A .XXBBA .XXWPA', 'Escort', null, 1980],
  ['.XXGAG', 'Scorpio', null, 1985],
  ['.XXERJ', 'B-Max', 'van', 2012],
  ['1XXERK', 'EcoSport', 'suv', 2017],
  ['2XXERK', 'Puma', 'suv', 2019],
])

/**
 * Position 10 repeats the body. The year in position 11 is the year of production, not a model year. Type SK is
 * excluded, because Volkswagen builds it with another layout.
 */
export const FORD_FORMATS: VinFormat[] = [
  { make: 'Ford', pattern: /^(WF0|SFA|VS6|NM0|TW2|X9F|Z6F).XX(?!SK)/, yearPosition: 11, tables: [MODELS] },
]
