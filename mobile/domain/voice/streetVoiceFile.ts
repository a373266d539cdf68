import type { ByteRangeReader } from '../mapPack/ByteRangeReader'
import { openSectionFile } from '../mapPack/openSectionFile'
import type { SectionLayout } from '../mapPack/sectionFormat'
import { decodeCodeUnits } from '../mapPack/stringTable'
import { VOICES, type Voice } from './phrases'

/** An optional file of the street-names pack. */
export const STREET_VOICE_FILE_NAME = 'street-voice.bin'

export const STREET_VOICE_LAYOUT = {
  /** A string table of Georgian street names, sorted by code unit. */
  nameOffsets: Uint32Array,
  nameCodeUnits: Uint16Array,
  /** The start of each MP3 clip in `clipBytes`, by name and then by voice, and the end of the last. */
  clipOffsets: Uint32Array,
  clipBytes: Uint8Array,
} satisfies SectionLayout

/** Returns the MP3 clip, or null for a street that has none. Throws `MapPackError`. */
export const readStreetClip = (reader: ByteRangeReader, streetName: string, voice: Voice): Uint8Array | null => {
  const file = openSectionFile(reader, STREET_VOICE_LAYOUT)
  let lowIndex = 0
  let highIndex = file.getLength('nameOffsets') - 2
  while (lowIndex <= highIndex) {
    const index = (lowIndex + highIndex) >> 1
    const [nameStart, nameEnd] = file.readRange('nameOffsets', index, index + 2)
    const name = decodeCodeUnits(file.readRange('nameCodeUnits', nameStart, nameEnd))
    if (name === streetName) {
      const clipIndex = index * VOICES.length + VOICES.indexOf(voice)
      const [clipStart, clipEnd] = file.readRange('clipOffsets', clipIndex, clipIndex + 2)
      return file.readRange('clipBytes', clipStart, clipEnd)
    }
    if (name < streetName) {
      lowIndex = index + 1
    } else {
      highIndex = index - 1
    }
  }
  return null
}
