export const CHECK_DIGIT_INDEX = 8

const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2]
/** A character's value is its index modulo 10. */
const TRANSLITERATION = '0123456789.ABCDEFGH..JKLMN.P.R..STUVWXYZ'
const CHECK_DIGITS = '0123456789X'

/** Computes position 9 of a 17-character `vin` as 49 CFR 565.15 defines it. */
export const computeCheckDigit = (vin: string): string => {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) => sum + weight * (TRANSLITERATION.indexOf(vin[index]) % 10),
    0,
  )
  return CHECK_DIGITS[weightedSum % CHECK_DIGITS.length]
}

export const hasValidCheckDigit = (vin: string): boolean => vin[CHECK_DIGIT_INDEX] === computeCheckDigit(vin)
