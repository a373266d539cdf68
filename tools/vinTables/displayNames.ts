const MAKE_NAMES: Record<string, string | undefined> = {
  INEOS: 'Ineos',
  KARMA: 'Karma',
  MINI: 'Mini',
  RIVIAN: 'Rivian',
  SAAB: 'Saab',
  smart: 'Smart',
  'Sprinter (Dodge or Freightliner)': 'Mercedes-Benz',
}

/** Keyed by the display make and vPIC's model name. */
const MODEL_NAMES: Record<string, string | undefined> = {
  'Audi allroad': 'Allroad',
  'BMW 633 csi': '633CSi',
  'Bentley Roll Royce Silver Seraph': 'Rolls-Royce Silver Seraph',
  'Daewoo Laganza V-car': 'Leganza',
  'Daewoo Leganza V-200 & variants/derivatives': 'Leganza',
  'Dodge Caravan/Grand Caravan': 'Caravan',
  'Ford Ecosport': 'EcoSport',
  'Isuzu Rodeo/Amigo': 'Rodeo',
  'Land Rover New Range Rover': 'Range Rover',
  'Mercedes-Benz EQB-Class': 'EQB',
  'Mercedes-Benz EQE-Class SUV': 'EQE SUV',
  'Mercedes-Benz EQE-Class Sedan': 'EQE',
  'Mercedes-Benz EQS-Class SUV': 'EQS SUV',
  'Mercedes-Benz EQS-Class Sedan': 'EQS',
  'Mercedes-Benz ML-Class': 'M-Class',
  'Mini Hardtop': 'Cooper',
  'Nissan Ariya Hatchback': 'Ariya',
  'Nissan Ariya MPV': 'Ariya',
  'Nissan Kicks MPV': 'Kicks',
  'Nissan Nissan Z': 'Z',
  'Polestar PS1': 'Polestar 1',
  'Polestar PS2': 'Polestar 2',
  'Smart smart': 'Fortwo',
  'Subaru XV CrossTrek': 'XV Crosstrek',
  'Toyota Corolla Matrix': 'Matrix',
  'Volvo V60CC': 'V60 Cross Country',
  'Volvo V90CC': 'V90 Cross Country',
}

const SCION_PREFIX = 'Scion '
/** "Giulia (952)", "Prius Prime (PHEV)", "750i, Alpina B7", "960 Series", "GLC-Class". */
const QUALIFIER = /( \(.*\)|, .*|(?<=\d{3}) Series|(?<=[A-Z]{2})-Class)$/
const UPPER_CASE_WORD = /\b(?=[A-Z]*[AEIOUY])[A-Z]{4,}\b/g

/** Converts vPIC's names to those on the car's badges. vPIC lists Scion's models under Toyota. */
export const getDisplayNames = (vpicMake: string, vpicModel: string): { make: string; model: string } => {
  if (vpicModel.startsWith(SCION_PREFIX)) {
    return { make: 'Scion', model: vpicModel.slice(SCION_PREFIX.length) }
  }
  const make = MAKE_NAMES[vpicMake] ?? vpicMake
  const model =
    MODEL_NAMES[`${make} ${vpicModel}`] ??
    vpicModel.replace(QUALIFIER, '').replace(UPPER_CASE_WORD, (word) => word[0] + word.slice(1).toLowerCase())
  return { make, model }
}
