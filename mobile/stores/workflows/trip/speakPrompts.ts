import type { VoiceSource } from '@/adapters/voice/VoicePlayer'
import type { Voice } from '@/domain/voice/phrases'
import { composeSentence, type Prompt, type SentencePart } from '@/domain/voice/Prompt'
import { EMPTY_PROMPT_QUEUE, enqueuePrompts, finishCurrentPrompt, type PromptQueue } from '@/domain/voice/promptQueue'
import { readStreetClip, STREET_VOICE_FILE_NAME } from '@/domain/voice/streetVoiceFile'
import type { Runtime, Stores } from '@/runtime/createRuntime'
import { runInBackground } from '@/utils/logError'

/** Measured between location events, so that a sentence cut off by a phone call cannot silence a locked phone. */
const SENTENCE_TIMEOUT_MS = 20_000

const listSources = async ({ mapPack }: Stores, part: SentencePart, voice: Voice): Promise<VoiceSource[]> => {
  if (typeof part === 'string') {
    return [part]
  }
  try {
    const reader = await mapPack.getState().getFileReader(STREET_VOICE_FILE_NAME)
    const clip = reader && readStreetClip(reader, part.streetName, voice)
    return clip ? [clip] : []
  } catch (error) {
    mapPack.getState().reportFailure(error)
    return []
  }
}

/** Speaks the prompts of the trip store, one sentence at a time. */
export const speakPrompts = ({ dependencies: { voicePlayer, tripClock }, stores }: Runtime): void => {
  let queue = EMPTY_PROMPT_QUEUE
  let sentenceStartTimeMs = 0
  const getOdometerM = (): number => stores.trip.getState().guidance?.odometerM ?? 0

  const speakPrompt = async (prompt: Prompt): Promise<void> => {
    try {
      const { voice } = stores.guidanceSettings.getState()
      const parts = composeSentence(prompt, getOdometerM())
      const sources = await Promise.all(parts.map((part) => listSources(stores, part, voice)))
      if (queue.current === prompt) {
        await voicePlayer.playSentence(voice, sources.flat())
      }
    } finally {
      if (queue.current === prompt) {
        setQueue(finishCurrentPrompt(queue, getOdometerM()))
      }
    }
  }

  const setQueue = (nextQueue: PromptQueue): void => {
    const previousPrompt = queue.current
    queue = nextQueue
    if (queue.current && queue.current !== previousPrompt) {
      sentenceStartTimeMs = tripClock.getTimeMs()
      runInBackground('Speaking a prompt', speakPrompt(queue.current))
    }
  }

  const stopSpeaking = (): void => {
    setQueue(EMPTY_PROMPT_QUEUE)
    voicePlayer.stopPlayback()
  }

  stores.trip.subscribe(({ trip, prompts }, previous) => {
    if (trip !== previous.trip) {
      stopSpeaking()
    }
    if (queue.current && tripClock.getTimeMs() - sentenceStartTimeMs > SENTENCE_TIMEOUT_MS) {
      voicePlayer.stopPlayback()
    }
    if (prompts !== previous.prompts && prompts.length > 0 && !stores.guidanceSettings.getState().isMuted) {
      setQueue(enqueuePrompts(queue, prompts, getOdometerM()))
    }
  })

  stores.guidanceSettings.subscribe(({ isMuted }, previous) => {
    if (isMuted && !previous.isMuted) {
      stopSpeaking()
    }
  })
}
