import { MAP_PACK_FORMAT_VERSION } from '../../mobile/domain/mapPack/compatibility'
import {
  HEADER_BYTE_LENGTH,
  MAGIC_NUMBER,
  SECTION_ALIGNMENT,
  type SectionDirectory,
  type SectionLayout,
  type Sections,
} from '../../mobile/domain/mapPack/sectionFormat'

const alignByteLength = (byteLength: number): number => Math.ceil(byteLength / SECTION_ALIGNMENT) * SECTION_ALIGNMENT

/** Returns the bytes that `openSectionFile` reads with the same `layout`. */
export const encodeSectionFile = <Layout extends SectionLayout>(
  buildId: string,
  layout: Layout,
  sections: Sections<Layout>,
): Uint8Array => {
  const directory: SectionDirectory = { buildId, sections: {} }
  let dataByteLength = 0
  for (const [name, type] of Object.entries(layout)) {
    directory.sections[name] = { type: type.name, byteOffset: dataByteLength, length: sections[name].length }
    dataByteLength += alignByteLength(sections[name].byteLength)
  }

  const directoryJson = JSON.stringify(directory)
  const directoryBytes = Buffer.from(directoryJson.padEnd(alignByteLength(directoryJson.length)), 'ascii')
  const dataByteOffset = HEADER_BYTE_LENGTH + directoryBytes.length
  const bytes = new Uint8Array(dataByteOffset + dataByteLength)
  new Uint32Array(bytes.buffer).set([MAGIC_NUMBER, MAP_PACK_FORMAT_VERSION, directoryBytes.length, bytes.length])
  bytes.set(directoryBytes, HEADER_BYTE_LENGTH)
  for (const [name, { byteOffset }] of Object.entries(directory.sections)) {
    const array = sections[name]
    bytes.set(new Uint8Array(array.buffer, array.byteOffset, array.byteLength), dataByteOffset + byteOffset)
  }
  return bytes
}
