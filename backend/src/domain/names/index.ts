/** Normalises makes and models to the keys that listings are stored and queried by. */
import { LOCAL_SPELLINGS } from '@/domain/names/localSpellings'
import { FAMILY_RULES, MAKE_ALIASES, SUFFIX_PATTERN } from '@/domain/names/nameRules'

const ENGINE_SIZE_SUFFIX_PATTERN = /\s\d[.,]\d(?!\d).*$/

const foldText = (text: string): string => text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase().trim()

const LATIN_WORDS = new Map(
  Object.entries(LOCAL_SPELLINGS).flatMap(([latinWord, spellings]) =>
    spellings.map((spelling) => [foldText(spelling), latinWord]),
  ),
)

const splitWords = (name: string): string[] => {
  const words =
    foldText(name)
      .replace(ENGINE_SIZE_SUFFIX_PATTERN, '')
      .replace('+', ' plus ')
      .match(/\p{L}+|\d+/gu) ?? []
  return words.map((word) => LATIN_WORDS.get(word) ?? word)
}

const joinMakeWords = (words: string[]): string => {
  const make = words.join('')
  return MAKE_ALIASES.get(make) ?? make
}

/** Turns "Mazda3" into "3". A model that consists of the make alone is kept. */
const removeMakePrefix = (words: string[], makeKey: string): string[] => {
  const prefixLength = [2, 1].find(
    (length) => length < words.length && joinMakeWords(words.slice(0, length)) === makeKey,
  )
  return words.slice(prefixLength ?? 0)
}

/** Returns an empty string when `make` has no letter or digit. */
export const getMakeKey = (make: string): string => joinMakeWords(splitWords(make))

/** Returns the key of the model's family: the same for "E-Class" and "E 350 4MATIC". */
export const getModelKey = (makeKey: string, model: string): string => {
  const name = removeMakePrefix(splitWords(model), makeKey).join(' ')
  for (const [pattern, family] of FAMILY_RULES.get(makeKey) ?? []) {
    const match = pattern.exec(name)
    if (match) {
      return family.replace('$1', match[1] ?? '').replaceAll(' ', '')
    }
  }
  return name.replace(SUFFIX_PATTERN, '').replaceAll(' ', '')
}

export interface NameKeys {
  makeKey: string
  modelKey: string
}

export type NameResolver = (make: string, model: string) => NameKeys

/** Returns a caching resolver for an import, whose rows repeat a few thousand names. */
export const createNameResolver = (): NameResolver => {
  const keysByName = new Map<string, NameKeys>()
  return (make, model) => {
    const name = `${make}\n${model}`
    let keys = keysByName.get(name)
    if (!keys) {
      const makeKey = getMakeKey(make)
      keys = { makeKey, modelKey: getModelKey(makeKey, model) }
      keysByName.set(name, keys)
    }
    return keys
  }
}

/** Returns every key that `model` can have when its make is unknown. */
export const getCandidateModelKeys = (model: string): string[] => [
  ...new Set([...FAMILY_RULES.keys()].map((makeKey) => getModelKey(makeKey, model))),
]
