import { spawnSync } from 'node:child_process'
import type { Voice } from '../../mobile/domain/voice/phrases'

export const CLIP_BITRATE_KBPS = 32

const ESPEAK_VOICES: Record<Voice, string> = { female: 'ka+f3', male: 'ka' }
const WORDS_PER_MINUTE = 155
const SAMPLE_RATE_HZ = 22_050
const RAW_FORMAT = `-t raw -r ${SAMPLE_RATE_HZ} -e signed -b 16 -c 1 -L`

const TRIM_START = 'silence 1 0.005 0.3%'
/** Compresses, so that speech carries over road noise and all clips are equally loud, then sets the peak. */
const LEVEL = 'gain -n -6 compand 0.002,0.05 6:-70,-70,-45,-30,-20,-14,0,-12 -6 -20 0.002 gain -n -2'

export type SynthesizeClip = (text: string, voice: Voice) => Uint8Array

/** `commandLine` is split at spaces and never reaches a shell. */
const runFilter = (commandLine: string, input: string | Uint8Array): Uint8Array => {
  const [program, ...programArguments] = commandLine.split(' ')
  const { error, status, stdout, stderr } = spawnSync(program, programArguments, { input })
  if (error) {
    throw new Error(`Cannot run ${program}: ${error.message}. Building voice clips needs espeak-ng, sox and lame`)
  }
  if (status !== 0) {
    throw new Error(`${program} exited with status ${status}: ${stderr}`)
  }
  return stdout
}

/** Returns a mono MP3 file of constant bitrate, without silence at either end. */
export const synthesizeClip: SynthesizeClip = (text, voice) => {
  const speech = runFilter(`espeak-ng -v ${ESPEAK_VOICES[voice]} -s ${WORDS_PER_MINUTE} --stdin --stdout`, `${text}\n`)
  const samples = runFilter(
    `sox -D -t wav - ${RAW_FORMAT} - ${TRIM_START} reverse ${TRIM_START} reverse ${LEVEL}`,
    speech,
  )
  return runFilter(`lame --quiet -r -s ${SAMPLE_RATE_HZ / 1000} -m m -b ${CLIP_BITRATE_KBPS} - -`, samples)
}
