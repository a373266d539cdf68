/** A record of the table directory, which opens the file, holds a tag, a checksum and then the table's offset. */
const RECORD_OFFSET_FIELD = 8
/** The `created` and `modified` fields of the `head` table. */
const TIMESTAMPS_START = 20
const TIMESTAMPS_END = 36

/**
 * Zeroes the timestamps of an OpenType `font` in place, because opentype.js always writes the current time.
 * The checksums are stale afterwards; the WOFF2 encoder recomputes them.
 */
export const clearFontTimestamps = (font: Buffer): Buffer => {
  const headOffset = font.readUInt32BE(font.indexOf('head') + RECORD_OFFSET_FIELD)
  return font.fill(0, headOffset + TIMESTAMPS_START, headOffset + TIMESTAMPS_END)
}
