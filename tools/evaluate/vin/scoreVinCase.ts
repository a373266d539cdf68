import type { DecodedVehicle } from '../../../mobile/domain/vehicle/decodedVehicle'
import { getDisplayNames } from '../../vinTables/displayNames'
import type { CaseResult } from '../evaluation'
import { isSameMake, isSameModelFamily } from './compareNames'

export const COMPARED_FIELDS = ['make', 'model', 'year', 'engineCc', 'fuel'] as const

type ComparedField = (typeof COMPARED_FIELDS)[number]

/** An empty field is not compared. */
export type VinCase = Record<'identifier' | ComparedField, string>

const ENGINE_TOLERANCE_CC = 100

const isConsistent = (field: ComparedField, vinCase: VinCase, decoded: DecodedVehicle): boolean => {
  const expected = vinCase[field]
  const actual = decoded[field]?.toString()
  if (!expected || actual === undefined) {
    return true
  }
  switch (field) {
    case 'make':
      return isSameMake(expected, actual)
    case 'model':
      return isSameModelFamily(decoded.make ?? vinCase.make, expected, actual)
    case 'engineCc':
      return Math.abs(Number(expected) - Number(actual)) <= ENGINE_TOLERANCE_CC
    default:
      return expected.toLowerCase() === actual
  }
}

/** A mismatch when a decoded field contradicts `vinCase`. Otherwise a match when its make and model were decoded. */
export const scoreVinCase = (vinCase: VinCase, decoded: DecodedVehicle): CaseResult => {
  const formatFields = (source: VinCase | DecodedVehicle): string =>
    COMPARED_FIELDS.map((field) => source[field]).join(',')
  const description = `${vinCase.identifier} expected ${formatFields(vinCase)} decoded ${formatFields(decoded)}`

  // Cases taken from another vPIC decoder use its names, such as Toyota "Scion tC".
  const renamedCase = { ...vinCase, ...getDisplayNames(vinCase.make, vinCase.model) }
  const contradictedFields = COMPARED_FIELDS.filter((field) => !isConsistent(field, renamedCase, decoded))
  if (contradictedFields.length > 0) {
    return { outcome: 'mismatch', description: `${description} (${contradictedFields.join(', ')})` }
  }
  const isAnswered = decoded.make !== undefined && (decoded.model !== undefined || !vinCase.model)
  return { outcome: isAnswered ? 'match' : 'unanswered', description }
}
