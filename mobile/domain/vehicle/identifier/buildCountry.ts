import type { Identifier } from './parseIdentifier'

// prettier-ignore
const BUILD_COUNTRIES = [
  'JP', 'KR', 'CN', 'US', 'CA', 'MX', 'DE', 'GB', 'FR', 'IT', 'ES',
  'SE', 'CZ', 'SK', 'HU', 'RO', 'TR', 'RU', 'IN', 'TH', 'ZA', 'BR',
] as const

export type BuildCountry = (typeof BUILD_COUNTRIES)[number]

type CountryPatterns = Partial<Record<BuildCountry, RegExp>>
type PlantCodes = Partial<Record<BuildCountry, string>>

const PLANT_CODE_INDEX = 10

/** These manufacturers use one WMI for plants in several countries, so position 11 decides. */
const PLANT_CODES: [vinPrefix: RegExp, plantCodes: PlantCodes][] = [
  [/^(WV[WG12]|WA[U1]|WU[A1])/, { DE: 'AEHKNPW', SK: 'D', ES: 'RY', MX: 'M', HU: '1', ZA: 'U' }],
  [/^(WDB9|WD[34F]|W1[VWXYZ])/, { DE: 'NPRS59', ES: '3' }],
  [/^(WD[BD]|W1K)/, { DE: 'ABCDEFGHJT', HU: 'N', ZA: 'RS' }],
  [/^(WDC|W1N)/, { US: 'AB', DE: 'FGJ', MX: 'W' }],
  [/^WB[ASXY]/, { DE: 'ABCDEFGJKPV', US: 'L', ZA: 'N' }],
  [/^WMW/, { GB: 'T2' }],
  [/^WME/, { FR: 'HJK' }],
  [/^W0[LV]/, { DE: '126', ES: '4', GB: '78' }],
  [/^WP[01]/, { DE: 'KLS', SK: 'D' }],
  [/^YV[14]/, { SE: '1J' }],
  [/^SAL/, { GB: 'AH', SK: '2' }],
  [/^TMB/, { CZ: '0123456789', SK: 'D' }],
  [/^VSS/, { ES: 'R' }],
]

/** WMIs that belong to plants in one country. Ford of Europe names the plant in positions 7 and 8. */
const VIN_PATTERNS: CountryPatterns = {
  // The Toyota Aygo has a Japanese WMI and the Czech plant code N.
  JP: /^J(?!TD.{6}0N)/,
  KR: /^K[L-R]/,
  CN: /^L/,
  US: /^([145]|7[F-Z])/,
  CA: /^2/,
  MX: /^3[A-X]/,
  DE: /^WF0.XXG[AC]/,
  GB: /^(S(AJ|AR|B1|BM|C[ABCF]|H[HS]|J[AKN])|WF0.XXB[AD])/,
  FR: /^VNK/,
  IT: /^Z(A[CMRS]|FF|HW|N6|PB)/,
  ES: /^(VS[6AK]|WF0.XXWP)/,
  CZ: /^(TMA|JTD.{6}0N)/,
  SK: /^U[56]Y/,
  HU: /^(TRU|TSM)/,
  RO: /^(UU1H|WF0.XXER)/,
  TR: /^(N[LM]|WF0.XXTT)/,
  RU: /^(X(T[ACHT]|4X|7[LM]|9[6FL]|U[FU]|W[78E])|Z(6F|8[NT]|94))/,
  IN: /^M[A-EZ]/,
  TH: /^M[L-R]/,
  ZA: /^A[A-H]/,
  BR: /^9[3-9A-E]/,
}

/** Models that Japanese makes built abroad and sold at home under a frame number. */
const IMPORTED_FRAME_PATTERNS: CountryPatterns = {
  TH: /^(N?K13|N17|P15|A0[35]A|GD[6-9]|XM(182|220)|GUN125|CV3)-/,
  GB: /^(AZT25\dW?|ZRT272W?|FN2|FK[278]|EP3)-/,
  US: /^(ZZE13[67]|YH2|UA[45])-/,
  CA: /^(YD1|RL1)-/,
  HU: /^(XB32S|Y[DE]21S|YEA1S|Y[AB]22S)-/,
  IN: /^WB[34]2S-/,
}
/** The Nissan Dualis came from England first and from Japan later, under the same prefixes. */
const UNDETERMINED_FRAME_PATTERN = /^N?J10-/

const matchCountry = (patterns: CountryPatterns, text: string): BuildCountry | null =>
  BUILD_COUNTRIES.find((country) => patterns[country]?.test(text)) ?? null

const getVinCountry = (vin: string): BuildCountry | null => {
  const [, plantCodes] = PLANT_CODES.find(([vinPrefix]) => vinPrefix.test(vin)) ?? []
  if (!plantCodes) {
    return matchCountry(VIN_PATTERNS, vin)
  }
  return BUILD_COUNTRIES.find((country) => plantCodes[country]?.includes(vin[PLANT_CODE_INDEX])) ?? null
}

const getFrameNumberCountry = (frameNo: string): BuildCountry | null =>
  UNDETERMINED_FRAME_PATTERN.test(frameNo) ? null : (matchCountry(IMPORTED_FRAME_PATTERNS, frameNo) ?? 'JP')

/** Returns the country of assembly, or null when `identifier` does not determine one of `BUILD_COUNTRIES`. */
export const getBuildCountry = (identifier: Identifier): BuildCountry | null =>
  identifier.kind === 'vin' ? getVinCountry(identifier.vin) : getFrameNumberCountry(identifier.frameNo)
