import { encodeStringTable } from '../../mobile/domain/mapPack/stringTable'
import { VOICES } from '../../mobile/domain/voice/phrases'
import { STREET_VOICE_LAYOUT } from '../../mobile/domain/voice/streetVoiceFile'
import { encodeSectionFile } from '../mapPack/encodeSectionFile'
import type { SynthesizeClip } from './synthesizeClip'
import { toStreetPhrase } from './toStreetPhrase'

/** About four seconds. A longer name, such as a list of the towns on a highway, would delay the next prompt. */
const MAX_PHRASE_LENGTH = 45
/** Covers the header, the directory and the alignment of the sections. */
const FILE_OVERHEAD_BYTES = 1024

interface StreetVoiceOptions {
  buildId: string
  maxByteLength: number
  synthesizeClip: SynthesizeClip
}

interface SpokenStreet {
  name: string
  clips: Uint8Array[]
}

const getByteLength = ({ name, clips }: SpokenStreet): number =>
  [name.length * Uint16Array.BYTES_PER_ELEMENT, ...clips.map((clip) => clip.length)].reduce(
    (sum, byteLength) => sum + byteLength + Uint32Array.BYTES_PER_ELEMENT,
    0,
  )

const synthesizeStreets = (
  streetNames: string[],
  { maxByteLength, synthesizeClip }: StreetVoiceOptions,
): SpokenStreet[] => {
  const streets: SpokenStreet[] = []
  let byteLength = FILE_OVERHEAD_BYTES
  for (const name of new Set(streetNames)) {
    const phrase = toStreetPhrase(name)
    if (phrase && phrase.length <= MAX_PHRASE_LENGTH) {
      const street = { name, clips: VOICES.map((voice) => synthesizeClip(phrase, voice)) }
      byteLength += getByteLength(street)
      if (byteLength > maxByteLength) {
        break
      }
      streets.push(street)
    }
  }
  return streets
}

/** Takes `streetNames` in order, until the next one would exceed `maxByteLength`. */
export const buildStreetVoiceFile = (
  streetNames: string[],
  options: StreetVoiceOptions,
): { bytes: Uint8Array; streetCount: number } => {
  const streets = synthesizeStreets(streetNames, options).sort((left, right) => (left.name < right.name ? -1 : 1))
  const names = encodeStringTable(streets.map(({ name }) => name))
  const clips = streets.flatMap((street) => street.clips)
  const clipOffsets = new Uint32Array(clips.length + 1)
  clips.forEach((clip, index) => {
    clipOffsets[index + 1] = clipOffsets[index] + clip.length
  })
  const sections = {
    nameOffsets: names.offsets,
    nameCodeUnits: names.codeUnits,
    clipOffsets,
    clipBytes: Buffer.concat(clips),
  }
  return { bytes: encodeSectionFile(options.buildId, STREET_VOICE_LAYOUT, sections), streetCount: streets.length }
}
