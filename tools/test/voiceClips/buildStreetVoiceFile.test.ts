import fc from 'fast-check'
import { createMemoryReader } from '../../../mobile/domain/mapPack/ByteRangeReader'
import { readStreetClip } from '../../../mobile/domain/voice/streetVoiceFile'
import { buildStreetVoiceFile } from '../../voiceClips/buildStreetVoiceFile'

const buildFile = (streetNames, options?) =>
  buildStreetVoiceFile(streetNames, {
    buildId: 'build-1',
    maxByteLength: 100_000,
    synthesizeClip: (text, voice) => Buffer.from(`${voice} ${text}`),
    ...options,
  })

const readClipText = (bytes, streetName, voice = 'female') => {
  const clip = readStreetClip(createMemoryReader(bytes), streetName, voice)
  return clip && Buffer.from(clip).toString()
}

const streetNamesArbitrary = fc.array(fc.stringMatching(/^[აბდე]{1,8}$/), { maxLength: 40 })

describe('buildStreetVoiceFile', () => {
  it('stores a clip that the app can read for each street and voice', () => {
    fc.assert(
      fc.property(streetNamesArbitrary, fc.constantFrom('female', 'male'), (names, voice) => {
        const { bytes } = buildFile(names)

        expect(names.map((name) => readClipText(bytes, name, voice))).toEqual(names.map((name) => `${voice} ${name}`))
      }),
    )
  })

  it('never exceeds maxByteLength', () => {
    fc.assert(
      fc.property(streetNamesArbitrary, (names) => {
        const { bytes } = buildFile(names, { maxByteLength: 5000, synthesizeClip: () => new Uint8Array(700) })

        expect(bytes.length).toBeLessThanOrEqual(5000)
      }),
    )
  })

  it('keeps the earlier streets when the file is full', () => {
    const { bytes } = buildFile(['ბ', 'ა'], { maxByteLength: 4000, synthesizeClip: () => new Uint8Array(1000) })

    expect(['ბ', 'ა'].map((name) => readClipText(bytes, name) !== null)).toEqual([true, false])
  })

  it('leaves out a name that cannot be spoken in Georgian', () => {
    expect(buildFile(['Main Street', 'პეკინის გამზირი']).streetCount).toBe(1)
  })
})
