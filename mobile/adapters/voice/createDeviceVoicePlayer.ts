import { createAudioPlaylist, setAudioModeAsync, setIsAudioActiveAsync, type AudioSource } from 'expo-audio'
import { File, Paths } from 'expo-file-system'
import type { Voice } from '@/domain/voice/phrases'
import { cacheSuccess } from '@/utils/cacheSuccess'
import { createSerialQueue } from '@/utils/createSerialQueue'
import { loadClipAssets } from './generated/clipAssets'
import type { VoicePlayer, VoiceSource } from './VoicePlayer'

/** iOS sends no event for a clip that fails to load. */
const PLAYBACK_TIMEOUT_MS = 20_000

const toAudioSource = (voice: Voice, source: VoiceSource, index: number): AudioSource => {
  if (typeof source === 'string') {
    return loadClipAssets()[voice][source]
  }
  const file = new File(Paths.cache, `voice-${index}.mp3`)
  file.write(source)
  return { uri: file.uri }
}

const playSources = async (sources: AudioSource[], signal: AbortSignal): Promise<void> => {
  const playlist = createAudioPlaylist({ sources })
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(() => reject(new Error(`Playback exceeded ${PLAYBACK_TIMEOUT_MS} ms`)), PLAYBACK_TIMEOUT_MS)
      signal.addEventListener('abort', () => resolve())
      playlist.addListener('playlistStatusUpdate', (status) => {
        if ('error' in status && status.error) {
          reject(new Error(`Playback failed: ${JSON.stringify(status.error)}`))
        } else if (status.didJustFinish) {
          resolve()
        }
      })
      playlist.play()
    })
  } finally {
    clearTimeout(timer)
    playlist.pause()
    playlist.destroy()
    playlist.release()
  }
}

export const createDeviceVoicePlayer = (): VoicePlayer => {
  const enqueueTask = createSerialQueue()
  const configureAudio = cacheSuccess(() =>
    setAudioModeAsync({ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'duckOthers' }),
  )
  let playback: AbortController | null = null

  return {
    playSentence: (voice, sources) => {
      playback?.abort()
      playback = new AbortController()
      const { signal } = playback
      return enqueueTask(async () => {
        await configureAudio()
        try {
          await setIsAudioActiveAsync(true)
          if (!signal.aborted) {
            await playSources(
              sources.map((source, index) => toAudioSource(voice, source, index)),
              signal,
            )
          }
        } finally {
          // On iOS a playlist never releases the audio session by itself, and music would stay quiet.
          await setIsAudioActiveAsync(false)
        }
      })
    },

    stopPlayback: () => playback?.abort(),
  }
}
