import { parseDecimalNumber, parseWholeNumber } from '../numbers/parseNumber'

const MIN_ENGINE_CC = 400
const MAX_ENGINE_CC = 9000
const UNIT_SUFFIX = /\s*(l|л|ლ|cc|(cm|см|სმ)[3³])$/i

const isEngineSize = (engineCc: number): boolean => engineCc >= MIN_ENGINE_CC && engineCc <= MAX_ENGINE_CC

/** Reads an engine size in cc (`1800`, `1,800`) or litres (`1.8`, `1,8`, `2`). Returns null outside 400–9,000 cc. */
export const parseEngineCc = (text: string): number | null => {
  const numberText = text.trim().replace(UNIT_SUFFIX, '')
  const asCc = parseWholeNumber(numberText) ?? 0
  const asLitres = parseDecimalNumber(numberText) ?? 0
  return [asCc, Math.round(asLitres * 1000)].find(isEngineSize) ?? null
}
