import { Asset } from 'expo-asset'
import { loadClipAssets } from '@/adapters/voice/generated/clipAssets'
import type { VoicePlayer, VoiceSource } from '@/adapters/voice/VoicePlayer'
import type { ClipId, Voice } from '@/domain/voice/phrases'
import { createControls } from '../createControls'
import { getTimeFactor } from './driveSimulator'
import { locationControls } from './simulatedLocation'

const MAX_SENTENCE_COUNT = 1000

interface SpokenSentence {
  voice: Voice
  clipIds: (ClipId | 'streetName')[]
}

/** What has been spoken, for the developer panel and the browser tests. */
export const voiceControls = createControls('voice', { sentences: [] as SpokenSentence[] })

const getSourceUrl = (voice: Voice, source: VoiceSource): string =>
  typeof source === 'string'
    ? Asset.fromModule(loadClipAssets()[voice][source]).uri
    : `data:audio/mpeg;base64,${btoa(String.fromCharCode(...source))}`

/** Also resolves when the browser refuses to play, as it does before the first click on the page. */
const playUrl = (url: string, signal: AbortSignal): Promise<unknown> =>
  new Promise((resolve) => {
    const audio = new Audio(url)
    signal.addEventListener('abort', () => resolve(audio.pause()))
    audio.onended = resolve
    audio.play().catch(resolve)
  })

/** Records each sentence. It stays silent while the simulated drive runs faster than speech could follow. */
export const createBrowserVoicePlayer = (): VoicePlayer => {
  let playback: AbortController | null = null
  locationControls.subscribe(() => {
    if (getTimeFactor() > 1) {
      playback?.abort()
    }
  })

  return {
    playSentence: async (voice, sources) => {
      playback?.abort()
      playback = new AbortController()
      const { signal } = playback
      const clipIds = sources.map((source) => (typeof source === 'string' ? source : 'streetName'))
      voiceControls.setState(({ sentences }) => ({
        sentences: [...sentences, { voice, clipIds }].slice(-MAX_SENTENCE_COUNT),
      }))

      for (const source of sources) {
        if (!signal.aborted && getTimeFactor() <= 1) {
          await playUrl(getSourceUrl(voice, source), signal)
        }
      }
    },

    stopPlayback: () => playback?.abort(),
  }
}
