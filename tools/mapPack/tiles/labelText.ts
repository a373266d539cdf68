import type { LocalizedName } from '../../../mobile/domain/mapPack/LocalizedName'
import { localizeName } from '../localizeName'
import type { OsmTags } from '../osm/OsmElement'

export const GLYPH_RANGE_SIZE = 256

/** The first code point of each range that the pack has a glyph file for: Latin, Cyrillic, Georgian and punctuation. */
export const GLYPH_RANGE_STARTS = [0x0000, 0x0100, 0x0200, 0x0400, 0x0500, 0x1000, 0x2000, 0x2100]

const GEORGIAN_CAPITALS = /[\u1C90-\u1CBF]/g

const hasGlyphFile = (character: string): boolean =>
  GLYPH_RANGE_STARTS.includes(character.charCodeAt(0) - (character.charCodeAt(0) % GLYPH_RANGE_SIZE))

/** Removes what has no glyph file, because MapLibre Native draws no label of a tile whose glyph request has failed. */
export const toDrawableText = (text: string): string =>
  [...text.normalize().replace(GEORGIAN_CAPITALS, (capital) => capital.toLowerCase())]
    .filter(hasGlyphFile)
    .join('')
    .trim()

/** Null for an unnamed element. */
export const getLabelNames = (tags: OsmTags): LocalizedName | null => {
  const names = localizeName(tags)
  return names && { ka: toDrawableText(names.ka), en: toDrawableText(names.en), ru: toDrawableText(names.ru) }
}
