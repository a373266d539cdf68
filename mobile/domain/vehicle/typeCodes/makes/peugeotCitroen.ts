import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the model family and 5 the body. The families of VF3 and VR3 are unrelated. */
const PEUGEOT_MODELS = createModelTable(1, [
  ['VF31', '106', 'hatchback'],
  ['VF3P[MN]', '107', 'hatchback'],
  ['VF3PS', '108', 'hatchback'],
  ['VF32[A-Z]', '206', null],
  ['VF3W', '207', 'hatchback'],
  ['VF3CU VR3U[DKS]', '2008', 'suv'],
  ['VF3C VR3U[BHP]', '208', 'hatchback'],
  ['VF3DD', '301', 'sedan'],
  ['VF33', '307', 'hatchback'],
  ['VF34[ABCEH] VF3L', '308', 'hatchback'],
  ['VF30U', '3008', 'suv'],
  ['VF30[AE]', '5008', 'van'],
  ['VF38[BC]', '406', 'sedan'],
  ['VF36[CDEJ]', '407', null],
  ['VF38D', '508', 'sedan'],
  ['VF3[5G] VF37J VR3E', 'Partner', 'van'],
  ['VF3[BX] VF3V[A-F]', 'Expert', 'van'],
  ['VF3[YZ]', 'Boxer', 'van'],
])

const CITROEN_MODELS = createModelTable(1, [
  ['VF7P', 'C1', 'hatchback'],
  ['VF7J', 'C2', 'hatchback'],
  ['VF7F VF7S[CX]', 'C3', 'hatchback'],
  ['VF7[LN]C VF7LA VR7B', 'C4', null],
  ['VF70[BP]', 'C4 Cactus', 'hatchback'],
  ['VF7U VF73', 'C4 Picasso', 'van'],
  ['VF7DD', 'C-Elysee', 'sedan'],
  ['VF7D[CE] VF7R', 'C5', null],
  ['VR7A', 'C5 Aircross', 'suv'],
  ['VF7CH', 'Xsara Picasso', 'van'],
  ['VF7N[0-2]', 'Xsara', 'hatchback'],
  ['VF7[GM7] VR7E', 'Berlingo', 'van'],
  ['VF7[BX] VF7V[A-F]', 'Jumpy', 'van'],
  ['VF7[YZ]', 'Jumper', 'van'],
])

/** Positions 6–8 are the engine code, common to both makes. */
const ENGINES = createEngineTable(6, [
  ['8H', 1398, 'diesel'],
  ['YH', 1499, 'diesel'],
  ['9H BH', 1560, 'diesel'],
  ['WJ', 1868, 'diesel'],
  ['RH AH', 1997, 'diesel'],
  ['HF', 1124, 'petrol'],
  ['HM HN', 1199, 'petrol'],
  ['KF', 1360, 'petrol'],
  ['NF', 1587, 'petrol'],
  ['5F', 1598, 'petrol'],
  ['6F', 1749, 'petrol'],
  ['RF', 1997, 'petrol'],
  ['ZK', 0, 'electric'],
])

export const PEUGEOT_CITROEN_FORMATS: VinFormat[] = [
  { make: 'Peugeot', pattern: /^V[FR]3/, tables: [PEUGEOT_MODELS, ENGINES] },
  { make: 'Citroen', pattern: /^V[FR]7/, tables: [CITROEN_MODELS, ENGINES] },
]
