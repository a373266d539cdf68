import type { OsmTags } from '../osm/OsmElement'

const ALIAS_KEY = /^(?:(?:alt_|old_|short_|int_|loc_|official_)?name|brand)(?::(?:ka|en|ru|ka-Latn))?$/

export const listAliases = (tags: OsmTags): string[] =>
  Object.entries(tags).flatMap(([key, value = '']) => (ALIAS_KEY.test(key) ? value.split(';') : []))
