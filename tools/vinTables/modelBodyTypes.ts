import { RULE_FIELDS, type SchemaRule, splitPattern } from '../../mobile/domain/vehicle/identifier/schemaRules'
import { BODY_TYPES, type BodyType } from '../../mobile/domain/vehicle/vehicle'
import { VIN_CHARACTERS } from './convertPattern'

const canMatchSameCharacter = (leftToken: string, rightToken = '*'): boolean =>
  leftToken === '*' ||
  rightToken === '*' ||
  VIN_CHARACTERS.some((character) => leftToken.includes(character) && rightToken.includes(character))

const canMatchSameVin = (left: SchemaRule, right: SchemaRule): boolean => {
  const rightTokens = splitPattern(right.pattern)
  return splitPattern(left.pattern).every((token, index) => canMatchSameCharacter(token, rightTokens[index]))
}

/** Maps the value of each model rule to the body type whose rules overlap that model's rules most often. */
export const findModelBodyTypes = (schemas: SchemaRule[][]): Map<number, BodyType> => {
  const countsByModel = new Map<number, number[]>()
  for (const rules of schemas) {
    const bodyRules = rules.filter(({ field }) => field === RULE_FIELDS.bodyType)
    for (const modelRule of rules.filter(({ field }) => field === RULE_FIELDS.model)) {
      for (const bodyRule of bodyRules.filter((rule) => canMatchSameVin(rule, modelRule))) {
        const counts = countsByModel.get(modelRule.value) ?? BODY_TYPES.map(() => 0)
        counts[bodyRule.value] += 1
        countsByModel.set(modelRule.value, counts)
      }
    }
  }
  return new Map([...countsByModel].map(([model, counts]) => [model, BODY_TYPES[counts.indexOf(Math.max(...counts))]]))
}
