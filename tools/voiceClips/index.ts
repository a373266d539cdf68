import { mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { PHRASES, VOICES } from '../../mobile/domain/voice/phrases'
import { runCommand } from '../utils/runCommand'
import { ASSET_MODULE_PATH, CLIP_DIRECTORY, createAssetModule, getClipPath } from './clipFiles'
import { synthesizeClip } from './synthesizeClip'

runCommand(async () => {
  // Everything is synthesised first, so that a failure leaves the committed clips as they are.
  const clips = VOICES.flatMap((voice) =>
    Object.entries(PHRASES).map(([clipId, text]) => ({
      filePath: getClipPath(voice, clipId),
      content: synthesizeClip(text, voice),
    })),
  )

  await rm(CLIP_DIRECTORY, { recursive: true, force: true })
  for (const { filePath, content } of [...clips, { filePath: ASSET_MODULE_PATH, content: createAssetModule() }]) {
    await mkdir(path.dirname(filePath), { recursive: true })
    await writeFile(filePath, content)
  }
  console.log(`Wrote ${clips.length} clips to ${CLIP_DIRECTORY}`)
})
