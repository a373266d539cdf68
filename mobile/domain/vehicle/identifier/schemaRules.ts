/**
 * The text form of a VIN schema: rules joined by `;`, each a pattern and its values joined by spaces, as in
 * `KN3DU m412 c1800;*[AB]1 f0`. A pattern covers positions 4 to 8 and continues at position 10. `*` matches any
 * character and `[AB]` any listed one. A value is a field code followed by an integer.
 */

export const RULE_FIELDS = {
  /** Index into `VinTables.models`. */
  model: 'm',
  engineCc: 'c',
  /** Index into `FUELS`. */
  primaryFuel: 'f',
  /** Index into `FUELS`. */
  secondaryFuel: 's',
  /** Index into `BODY_TYPES`. */
  bodyType: 'b',
} as const

export type RuleField = (typeof RULE_FIELDS)[keyof typeof RULE_FIELDS]

export interface SchemaRule {
  pattern: string
  field: RuleField
  value: number
}

const PATTERN_POSITION = /\[[^\]]*\]|./g

/** Splits `pattern` into one token a VIN position: a character, `*` or a bracketed set. */
export const splitPattern = (pattern: string): string[] => pattern.match(PATTERN_POSITION) ?? []

export const serializeRules = (rules: SchemaRule[]): string => {
  const valuesByPattern = new Map<string, Set<string>>()
  for (const { pattern, field, value } of rules) {
    valuesByPattern.set(pattern, (valuesByPattern.get(pattern) ?? new Set<string>()).add(`${field}${value}`))
  }
  return [...valuesByPattern].map(([pattern, values]) => [pattern, ...values].join(' ')).join(';')
}

/** Tests the pattern at the start of `ruleText` without parsing it, because nearly every rule fails early. */
const matchesRule = (ruleText: string, descriptor: string): boolean => {
  for (let offset = 0, position = 0; ruleText[offset] !== ' '; offset += 1, position += 1) {
    const token = ruleText[offset]
    if (token === '[') {
      const setEnd = ruleText.indexOf(']', offset)
      if (!ruleText.slice(offset, setEnd).includes(descriptor[position])) {
        return false
      }
      offset = setEnd
    } else if (token !== '*' && token !== descriptor[position]) {
      return false
    }
  }
  return true
}

const parseRule = (ruleText: string): SchemaRule[] => {
  const [pattern, ...values] = ruleText.split(' ')
  return values.map((value) => ({ pattern, field: value[0] as RuleField, value: Number(value.slice(1)) }))
}

export const hasModelRules = (schema: string): boolean => schema.includes(` ${RULE_FIELDS.model}`)

export const parseRules = (schema: string): SchemaRule[] => schema.split(';').flatMap(parseRule)

/** Returns the rules of the serialized `schema` that match `vin`, in their stored order. */
export const findMatchingRules = (schema: string, vin: string): SchemaRule[] => {
  const descriptor = vin.slice(3, 8) + vin.slice(9)
  return schema
    .split(';')
    .filter((ruleText) => matchesRule(ruleText, descriptor))
    .flatMap(parseRule)
}
