import { getMakeKey, getModelKey } from '@/domain/names'

/** The makes whose listings name a variant ("E 350"): the pattern of a family's key, and the suffix of its name. */
const FAMILY_NAME_RULES = new Map<string, [keyPattern: RegExp, suffix: string]>([
  [getMakeKey('Mercedes-Benz'), [/^([a-z]{1,3})class$/, '-Class']],
  [getMakeKey('BMW'), [/^(\d)series$/, ' Series']],
  [getMakeKey('Lexus'), [/^([a-z]{2})$/, '']],
  [getMakeKey('Infiniti'), [/^([a-z]{1,2})$/, '']],
])

/** Returns the name to show for the whole family of `model`: "E-Class" for "E 350". */
export const getFamilyName = (make: string, model: string): string => {
  const makeKey = getMakeKey(make)
  const [keyPattern, suffix] = FAMILY_NAME_RULES.get(makeKey) ?? []
  const familyCode = keyPattern?.exec(getModelKey(makeKey, model))?.[1]
  return familyCode ? `${familyCode.toUpperCase()}${suffix}` : model
}
