import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 4 is the body, 5 the engine, 6 the generation and 8 the model line. */
const MODELS = createModelTable(1, [
  ['JTE..[29].J JTE..3FJ', 'Land Cruiser Prado', 'suv', 1999],
  ['JT[EM]....J', 'Land Cruiser', 'suv', 1999],
  ['JT[EM]....V XW7....V', 'RAV4', 'suv', 2000],
  ['JTE..4.A', 'Highlander', 'suv', 2007],
  ['JTE.U..F', 'FJ Cruiser', 'suv', 2006],
  ['NMT....X JTNK...X', 'C-HR', 'suv', 2016],
  ['AHT..5.G M[HR][F0]..5.G ......[FG]S', 'Fortuner', 'suv', 2004],
  ['AHT....[BCDG] MR0....[BCDG]', 'Hilux', 'pickup', 2004],
  ['JTF....P', 'Hiace', 'van', 2004],
  ['JTEG...M', 'Previa', 'van', 2000],
  ['JTEG...B', 'Avensis Verso', 'van', 2001],
  ['NMT..1.R', 'Corolla Verso', 'van', 2004],
  ['NMT..2.R', 'Verso', 'van', 2009],
  ['JT[DN]B...K XW7....K 6T1B[EF]..K', 'Camry', 'sedan', 2001],
  ['SB1....[LN]', 'Avensis', null, 1997],
  ['SB1....K', 'Carina E', null, 1992],
  ['...[JK].5.E SB1..3JE', 'Auris', 'hatchback', 2006],
  ['...B...E', 'Corolla', 'sedan', 2001],
  ['SB1....E JT[DN]....E NMT....E AHT....E', 'Corolla', null, 2001],
  ['JTDZS3EU', 'Prius V', 'van', 2011],
  ['JTDK...U', 'Prius', 'hatchback', 2003],
  ['JTDKDTB3', 'Prius C', 'hatchback', 2011],
  ['JTDK.3C3', 'Verso-S', 'hatchback', 2010],
  ['VNK YARK JTD[JK]...3', 'Yaris', 'hatchback', 1999],
  ['JTD[JK]G..C', 'Aygo', 'hatchback', 2005],
])

const ENGINES = createEngineTable(5, [
  // Land Cruiser, Prado, Hilux and Fortuner
  ['B3C[BCD]', 2393, 'diesel'],
  ['R[12].G', 2494, 'diesel'],
  ['R3FJ A3[CD][BCD] A3FS', 2755, 'diesel'],
  ['[YZ][29].J H3FJ Z[125].G', 2982, 'diesel'],
  ['[BC]0.J', 4164, 'diesel'],
  ['V[07].J', 4461, 'diesel'],
  ['L2.J X.FJ X[125].G', 2694, 'petrol'],
  ['U..J U..F', 3956, 'petrol'],
  ['T0.J', 4664, 'petrol'],
  ['Y0.J', 5663, 'petrol'],
  // RAV4, Camry and Avensis
  ['[A-C]3[13]V', 2231, 'diesel'],
  ['R5.L', 1794, 'petrol'],
  ['G7.L', 1798, 'petrol'],
  ['DREV 43FV', 1987, 'petrol'],
  ['H[23].V J5.L', 1998, 'petrol'],
  ['E[34][0-9]K', 2362, 'petrol'],
  ['FREV F[49Y]FK F3HK', 2494, 'petrol'],
  ['K4.K', 3456, 'petrol'],
  ['W[3R]FV', 2487, 'hybrid'],
  ['JREV', 2494, 'hybrid'],
  // Corolla, Auris, C-HR, Prius and Yaris
  ['C5.E', 1364, 'diesel'],
  ['V1.3 G9.3 G..C', 998, 'petrol'],
  ['W1.3 L9.3', 1298, 'petrol'],
  ['J3[CD]3', 1329, 'petrol'],
  ['M[25].E', 1398, 'petrol'],
  ['Z2.E V5.E', 1598, 'petrol'],
  ['B2.U D3D3', 1497, 'hybrid'],
  ['[BNS]3.U S3JE 93BE Z3BX', 1798, 'hybrid'],
])

/** Position 10 is 0 in Europe, and the model year in the Gulf states. */
export const TOYOTA_FORMATS: VinFormat[] = [
  { make: 'Toyota', pattern: /^(JT[DEFMN]|SB1|NMT|VNK|YAR|XW7|AHT|MR0|MHF|6T1).{6}0/, tables: [MODELS, ENGINES] },
  { make: 'Toyota', pattern: /^(JT[EM].{4}J|JTF|AHT|MR0|MHF|6T1)/, yearPosition: 10, tables: [MODELS, ENGINES] },
]
