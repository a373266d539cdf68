import { readdirSync, readFileSync } from 'node:fs'
import path from 'node:path'
import { PHRASES, VOICES } from '../../../mobile/domain/voice/phrases'
import { ASSET_MODULE_PATH, CLIP_DIRECTORY, createAssetModule, getClipPath } from '../../voiceClips/clipFiles'

const CLIP_IDS = Object.keys(PHRASES)
const MP3_SYNC_BYTE = 0xff

describe.each(VOICES)('the committed clips of the %s voice', (voice) => {
  it('are exactly those that guidance can request', () => {
    expect(readdirSync(path.join(CLIP_DIRECTORY, voice)).sort()).toEqual(CLIP_IDS.map((id) => `${id}.mp3`).sort())
  })

  it('each hold MP3 audio', () => {
    const emptyClipIds = CLIP_IDS.filter((id) => {
      const bytes = readFileSync(getClipPath(voice, id))
      return bytes.length < 1000 || !bytes.includes(MP3_SYNC_BYTE)
    })

    expect(emptyClipIds).toEqual([])
  })
})

describe('the phrase table', () => {
  it('matches the generated asset module', () => {
    expect(readFileSync(ASSET_MODULE_PATH, 'utf8')).toBe(createAssetModule())
  })

  it('has only Georgian words, with numbers spelled out', () => {
    expect(Object.values(PHRASES).filter((text) => !/^[ა-ჰ .]+$/.test(text))).toEqual([])
  })
})
