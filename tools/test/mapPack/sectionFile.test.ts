import fc from 'fast-check'
import { createMemoryReader } from '../../../mobile/domain/mapPack/ByteRangeReader'
import { openSectionFile, readSections } from '../../../mobile/domain/mapPack/openSectionFile'
import { encodeSectionFile } from '../../mapPack/encodeSectionFile'

const LAYOUT = { bytes: Uint8Array, deltas: Int16Array, weights: Float64Array }
const SECTIONS = { bytes: Uint8Array.of(1, 2, 3), deltas: Int16Array.of(-5, 6, -7, 8), weights: Float64Array.of(0.5) }

const encodeFile = (sections = SECTIONS) => encodeSectionFile('build-1', LAYOUT, sections)
const openFile = (bytes, layout = LAYOUT) => openSectionFile(createMemoryReader(bytes), layout)
const matchErrorCode = (code) => expect.objectContaining({ name: 'MapPackError', code })

describe('section files', () => {
  it('restores any sections, at any alignment in memory', () => {
    const sections = fc.record({ bytes: fc.uint8Array(), deltas: fc.int16Array(), weights: fc.float64Array() })
    fc.assert(
      fc.property(sections, fc.nat(7), (expected, shift) => {
        const bytes = Uint8Array.of(...Array(shift), ...encodeFile(expected)).subarray(shift)

        expect(readSections(openFile(bytes), LAYOUT)).toEqual(expected)
      }),
    )
  })

  it('reads a range of elements', () => {
    expect(openFile(encodeFile()).readRange('deltas', 1, 3)).toEqual(Int16Array.of(6, -7))
  })

  it('rejects a range beyond the section', () => {
    expect(() => openFile(encodeFile()).readRange('deltas', 2, 5)).toThrow(matchErrorCode('corrupt'))
  })

  it('rejects a file that is truncated at any length', () => {
    const bytes = encodeFile()
    for (const length of bytes.keys()) {
      expect(() => openFile(bytes.subarray(0, length))).toThrow(matchErrorCode('truncated'))
    }
  })

  it.each([
    ['magic number', 0, 'corrupt'],
    ['version', 4, 'unsupportedVersion'],
    ['directory length', 10, 'corrupt'],
    ['directory', 16, 'corrupt'],
  ])('rejects a changed %s', (_, byteOffset, code) => {
    expect(() => openFile(encodeFile().with(byteOffset, 99))).toThrow(matchErrorCode(code))
  })

  it('rejects a section that the directory has shifted', () => {
    const text = Buffer.from(encodeFile()).toString('latin1').replace('"byteOffset":8', '"byteOffset":6')

    expect(() => openFile(Buffer.from(text, 'latin1'))).toThrow(matchErrorCode('corrupt'))
  })

  it('rejects a file of another layout', () => {
    expect(() => openFile(encodeFile(), { names: Uint16Array })).toThrow(matchErrorCode('corrupt'))
  })
})
