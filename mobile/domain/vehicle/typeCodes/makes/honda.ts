import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Positions 4–6 are the chassis code, whose last character is the engine. */
const MODELS = createModelTable(4, [
  ['GD[15] GE[236] GG GK3 GR', 'Jazz', 'hatchback', 2001],
  ['FD FB ES', 'Civic', 'sedan', 2000],
  ['E[PU] F[KLN]', 'Civic', 'hatchback', 2000],
  ['E[JK] M[AB]', 'Civic', null, 1994],
  ['C[GH] CL[79] CM[12] CN[12] C[UW]', 'Accord', null, 1998],
  ['ZE2', 'Insight', 'hatchback', 2009],
  ['RD', 'CR-V', 'suv', 1996],
  ['R[EMTW]', 'CR-V', 'suv', 2006],
  ['GH R[UV]', 'HR-V', 'suv', 1999],
])

const ENGINES = createEngineTable(4, [
  ['CN[12] F[KN]3', 2204, 'diesel'],
  ['GD5', 1246, 'petrol'],
  ['GD1 GE[36]', 1339, 'petrol'],
  ['FD1 FK2', 1799, 'petrol'],
  ['CL7 CM1 C[UW]1 RD8 RE5', 1998, 'petrol'],
  ['CL9 CM2 C[UW]2 RE7', 2354, 'petrol'],
  ['FD3 ZE2', 1339, 'hybrid'],
])

/** Position 9 is 0 where a US VIN has its check digit. */
export const HONDA_FORMATS: VinFormat[] = [
  { make: 'Honda', pattern: /^(JHM|SH[HS]|NLA|LUC)[A-Z]{2}\d{3}0/, yearPosition: 10, tables: [MODELS, ENGINES] },
]
