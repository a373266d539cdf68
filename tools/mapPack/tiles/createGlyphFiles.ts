import { readFileSync } from 'node:fs'
import path from 'node:path'
import { type Font, parse } from 'opentype.js'
import { PbfWriter } from 'pbf'
import { FONT_STACKS, getGlyphFileName } from '../../../mobile/domain/mapStyle/tileSchema'
import { ROOT_DIRECTORY } from '../../utils/paths'
import { GLYPH_RANGE_SIZE, GLYPH_RANGE_STARTS } from './labelText'
import { renderDistanceField } from './renderDistanceField'

const FONT_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/assets/fonts')
const FONT_SIZE_PX = 24

/** MapLibre measures a glyph's top from a line this far above the baseline. */
const ASCENT_PX = 26

// Field numbers of MapLibre's glyphs.proto.
const STACKS_FIELD = 1
const STACK_FIELDS = { name: 1, range: 2, glyphs: 3 }
const GLYPH_FIELDS = { id: 1, bitmap: 2, width: 3, height: 4, left: 5, top: 6, advance: 7 }

const encodeGlyph = (font: Font, codePoint: number): Uint8Array => {
  const glyph = font.charToGlyph(String.fromCodePoint(codePoint))
  const field = renderDistanceField(glyph.getPath(0, 0, FONT_SIZE_PX).commands)
  const writer = new PbfWriter()
  writer.writeVarintField(GLYPH_FIELDS.id, codePoint)
  if (field) {
    writer.writeBytesField(GLYPH_FIELDS.bitmap, field.levels)
  }
  writer.writeVarintField(GLYPH_FIELDS.width, field?.width ?? 0)
  writer.writeVarintField(GLYPH_FIELDS.height, field?.height ?? 0)
  writer.writeSVarintField(GLYPH_FIELDS.left, field?.x ?? 0)
  writer.writeSVarintField(GLYPH_FIELDS.top, -(field?.y ?? 0) - ASCENT_PX)
  writer.writeVarintField(
    GLYPH_FIELDS.advance,
    Math.round(((glyph.advanceWidth ?? 0) * FONT_SIZE_PX) / font.unitsPerEm),
  )
  return writer.finish()
}

const encodeRange = (font: Font, fontStack: string, rangeStart: number): [string, Uint8Array] => {
  const range = `${rangeStart}-${rangeStart + GLYPH_RANGE_SIZE - 1}`
  const stackWriter = new PbfWriter()
  stackWriter.writeStringField(STACK_FIELDS.name, fontStack)
  stackWriter.writeStringField(STACK_FIELDS.range, range)
  for (let codePoint = rangeStart; codePoint < rangeStart + GLYPH_RANGE_SIZE; codePoint++) {
    if (font.charToGlyphIndex(String.fromCodePoint(codePoint)) > 0) {
      stackWriter.writeBytesField(STACK_FIELDS.glyphs, encodeGlyph(font, codePoint))
    }
  }
  const writer = new PbfWriter()
  writer.writeBytesField(STACKS_FIELD, stackWriter.finish())
  return [getGlyphFileName(fontStack, range), writer.finish()]
}

/** Converts the app's font to MapLibre's glyph files. Returns their bytes by file name. */
export const createGlyphFiles = (): Record<string, Uint8Array> =>
  Object.fromEntries(
    Object.values(FONT_STACKS).flatMap((fontStack) => {
      const font = parse(new Uint8Array(readFileSync(path.join(FONT_DIRECTORY, `${fontStack}.ttf`))).buffer)
      return GLYPH_RANGE_STARTS.map((rangeStart) => encodeRange(font, fontStack, rangeStart))
    }),
  )
