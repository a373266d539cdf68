/** Other spellings of one name, after `getCompactName`. */
const ALIASES: Record<string, string | undefined> = {
  kgm: 'ssangyong',
  mercedes: 'mercedesbenz',
  ml: 'm',
  priusalpha: 'priusv',
  stepwagon: 'stepwgn',
  vauxhall: 'opel',
  vaz: 'lada',
  vw: 'volkswagen',
  xvcrosstrek: 'xv',
}

/** Models whose name begins with that of a different model. */
// prettier-ignore
const SEPARATE_FAMILIES = new Set([
  'broncosport', 'corollacross', 'discoverysport', 'eclipsecross', 'ioniq5', 'ioniq6', 'ioniq9', 'landcruiserprado',
  'monterosport', 'mustangmache', 'outlandersport', 'pajeroio', 'pajerojunior', 'pajeromini', 'pajerosport', 'priusc',
  'priusv', 'rangeroverevoque', 'rangeroversport', 'rangerovervelar', 'roguesport', 'transitconnect', 'yariscross',
])

/** For makes that name a model by its engine, captures the family: "E" of "E 350", "3" of "328i" and "3 Series". */
const VARIANT_NAMES: Record<string, RegExp | undefined> = {
  bmw: /^(?:m(?=\d{3}))?(\d)(?:\d\d|series|er)/,
  infiniti: /^(ex|fx|g|m)\d/,
  lexus: /^([a-z]{2})\d/,
  mercedesbenz: /^(?:amg)?([a-z]{1,3})(?:\d|class|klasse)/,
}

const splitWords = (name: string): string[] =>
  name
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[a-z\d]+/g) ?? []

const getCompactName = (words: string[]): string => ALIASES[words.join('')] ?? words.join('')

const getMakeKey = (make: string): string => getCompactName(splitWords(make))

/** Lists the family's names, each a word longer than the last: "golf", "golfgti". */
const listFamilyKeys = (make: string, model: string): string[] => {
  const makeKey = getMakeKey(make)
  const words = splitWords(
    splitWords(model)
      .join(' ')
      .replace(new RegExp(`^${makeKey}`), ''),
  )
  const [, variantFamily] = VARIANT_NAMES[makeKey]?.exec(words.join('')) ?? []
  if (variantFamily) {
    return [getCompactName([variantFamily])]
  }
  const keys = words.map((_, index) => getCompactName(words.slice(0, index + 1)))
  const separateFamily = keys.find((key) => SEPARATE_FAMILIES.has(key))
  return separateFamily ? [separateFamily] : keys
}

export const isSameMake = (left: string, right: string): boolean => getMakeKey(left) === getMakeKey(right)

/** True when one name is the other followed by a trim. `expectedModel` can list alternatives: "Noah/Voxy". */
export const isSameModelFamily = (make: string, expectedModel: string, actualModel: string): boolean => {
  const actualKeys = listFamilyKeys(make, actualModel)
  return [expectedModel, ...expectedModel.split(/[/|]/)].some((alternative) => {
    const expectedKeys = listFamilyKeys(make, alternative)
    return expectedKeys.includes(actualKeys.at(-1) ?? '') || actualKeys.includes(expectedKeys.at(-1) ?? '')
  })
}
