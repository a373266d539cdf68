import type { ByteRangeReader } from './ByteRangeReader'
import { assertFormatVersion } from './compatibility'
import { MapPackError } from './MapPackError'
import {
  directorySchema,
  HEADER_BYTE_LENGTH,
  MAGIC_NUMBER,
  SECTION_ALIGNMENT,
  type SectionArray,
  type SectionDirectory,
  type SectionLayout,
  type Sections,
} from './sectionFormat'
import { decodeCodeUnits } from './stringTable'

export interface SectionFile<Layout extends SectionLayout> {
  buildId: string
  /** The section's element count. */
  getLength: (name: keyof Layout & string) => number
  readSection: <Name extends keyof Layout & string>(name: Name) => Sections<Layout>[Name]
  /** Reads the elements from `startIndex` up to `endIndex`. */
  readRange: <Name extends keyof Layout & string>(
    name: Name,
    startIndex: number,
    endIndex: number,
  ) => Sections<Layout>[Name]
}

const readExactly = (reader: ByteRangeReader, byteOffset: number, byteLength: number): Uint8Array => {
  const bytes = reader.readBytes(byteOffset, byteLength)
  if (bytes.length !== byteLength) {
    throw new MapPackError('truncated', `Read ${bytes.length} of ${byteLength} bytes at byteOffset ${byteOffset}`)
  }
  // A typed array needs the alignment in memory that its bytes have in the file.
  return (bytes.byteOffset - byteOffset) % SECTION_ALIGNMENT === 0 || bytes.byteOffset === 0
    ? bytes
    : new Uint8Array(bytes)
}

/** Validates the header and returns the directory's byte length. */
const readHeader = (reader: ByteRangeReader): number => {
  const bytes = readExactly(reader, 0, HEADER_BYTE_LENGTH)
  const [magicNumber, formatVersion, directoryByteLength, fileByteLength] = new Uint32Array(
    bytes.buffer,
    bytes.byteOffset,
    HEADER_BYTE_LENGTH / Uint32Array.BYTES_PER_ELEMENT,
  )
  if (magicNumber !== MAGIC_NUMBER) {
    throw new MapPackError('corrupt', `Not a section file: magic number 0x${magicNumber.toString(16)}`)
  }
  assertFormatVersion(formatVersion)
  if (reader.byteLength !== fileByteLength) {
    const code = reader.byteLength < fileByteLength ? 'truncated' : 'corrupt'
    throw new MapPackError(code, `Section file has ${reader.byteLength} bytes; expected ${fileByteLength}`)
  }
  if (directoryByteLength % SECTION_ALIGNMENT !== 0 || HEADER_BYTE_LENGTH + directoryByteLength > fileByteLength) {
    throw new MapPackError(
      'corrupt',
      `Invalid directory length ${directoryByteLength} in a file of ${fileByteLength} bytes`,
    )
  }
  return directoryByteLength
}

const parseDirectory = (bytes: Uint8Array): SectionDirectory => {
  try {
    return directorySchema.parse(JSON.parse(decodeCodeUnits(bytes)))
  } catch (error) {
    throw new MapPackError('corrupt', `Invalid section directory: ${String(error)}`)
  }
}

/** Reads only the header and the directory. This function and the reads throw `MapPackError`. */
export const openSectionFile = <Layout extends SectionLayout>(
  reader: ByteRangeReader,
  layout: Layout,
): SectionFile<Layout> => {
  const directoryByteLength = readHeader(reader)
  const { buildId, sections } = parseDirectory(readExactly(reader, HEADER_BYTE_LENGTH, directoryByteLength))
  const dataByteOffset = HEADER_BYTE_LENGTH + directoryByteLength

  for (const [name, type] of Object.entries(layout)) {
    if (sections[name]?.type !== type.name) {
      throw new MapPackError('corrupt', `Section "${name}" has type ${sections[name]?.type}; expected ${type.name}`)
    }
  }

  const readRange = (name: string, startIndex: number, endIndex: number): SectionArray => {
    const { byteOffset, length } = sections[name]
    if (!(startIndex >= 0 && startIndex <= endIndex && endIndex <= length)) {
      throw new MapPackError('corrupt', `Range ${startIndex}..${endIndex} is outside "${name}" of length ${length}`)
    }
    const ArrayType = layout[name]
    const bytes = readExactly(
      reader,
      dataByteOffset + byteOffset + startIndex * ArrayType.BYTES_PER_ELEMENT,
      (endIndex - startIndex) * ArrayType.BYTES_PER_ELEMENT,
    )
    return new ArrayType(bytes.buffer as ArrayBuffer, bytes.byteOffset, endIndex - startIndex)
  }

  return {
    buildId,
    getLength: (name) => sections[name].length,
    readSection: (name) => readRange(name, 0, sections[name].length),
    readRange,
  }
}

/** Reads the whole of every section in `layout`. */
export const readSections = <Layout extends SectionLayout>(
  file: SectionFile<Layout>,
  layout: Layout,
): Sections<Layout> =>
  Object.fromEntries(Object.keys(layout).map((name) => [name, file.readSection(name)])) as Sections<Layout>
