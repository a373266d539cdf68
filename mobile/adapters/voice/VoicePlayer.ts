import type { ClipId, Voice } from '@/domain/voice/phrases'

/** A bundled clip, or the bytes of an MP3 file. */
export type VoiceSource = ClipId | Uint8Array

export interface VoicePlayer {
  /** Stops the current sentence, then plays `sources` over ducked music. Resolves when it ends or is stopped. */
  playSentence(voice: Voice, sources: VoiceSource[]): Promise<void>
  stopPlayback(): void
}
