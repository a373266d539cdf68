import type { OsmTags } from '../osm/OsmElement'

const ALIAS_KEY = /^(?:(?:alt_|short_|int_|loc_|official_)?name|brand)(?::(?:ka|en|ru|ka-Latn))?$/
const FORMER_NAME_KEY = /^old_name(?::(?:ka|en|ru))?$/

/** Names that find a feature but are not displayed. */
export interface Aliases {
  aliases: string[]
  formerNames: string[]
}

export const listAliases = (tags: OsmTags): Aliases => {
  const listValues = (keyPattern: RegExp): string[] =>
    Object.entries(tags).flatMap(([key, value = '']) => (keyPattern.test(key) ? value.split(';') : []))
  return { aliases: listValues(ALIAS_KEY), formerNames: listValues(FORMER_NAME_KEY) }
}
