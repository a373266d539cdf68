import { createEngineTable, createModelTable } from '../codeTable'
import type { VinFormat } from '../vinFormat'

/** Position 3 is H for a car and J for an SUV; position 5 is the engine and 8 the model line. */
const MODELS = createModelTable(3, [
  ['HKD..H', 'CT', 'hatchback'],
  ['H....H', 'UX', 'suv'],
  ['H....2', 'IS', 'sedan'],
  ['H....[G1]', 'ES', 'sedan'],
  ['H....[LS]', 'GS', 'sedan'],
  ['H....F', 'LS', 'sedan'],
  ['H..5BC', 'RC', 'sedan'],
  ['J....Z', 'NX', 'suv'],
  ['J....[AU]', 'RX', 'suv'],
  ['J...[DF]X', 'GX', 'suv'],
  ['J....W J...[AC]X', 'LX', 'suv'],
])

const ENGINES = createEngineTable(5, [
  ['B2.2', 2231, 'diesel'],
  ['V0.W', 4461, 'diesel'],
  ['K2.2', 2499, 'petrol'],
  ['F3.U H9.S', 2995, 'petrol'],
  ['K3.U K1.A', 3456, 'petrol'],
  ['L4.F M7FX', 4608, 'petrol'],
  ['Y0.W Y7AX', 5663, 'petrol'],
  ['D5BH', 1798, 'hybrid'],
  ['JRBZ H5D2 W1GG', 2494, 'hybrid'],
  ['W3.U', 3311, 'hybrid'],
  ['C1.A', 3456, 'hybrid'],
])

export const LEXUS_FORMATS: VinFormat[] = [{ make: 'Lexus', pattern: /^JT[HJ].{6}0/, tables: [MODELS, ENGINES] }]
