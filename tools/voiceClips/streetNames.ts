import { writeFile } from 'node:fs/promises'
import path from 'node:path'
import { STREET_VOICE_FILE_NAME } from '../../mobile/domain/voice/streetVoiceFile'
import { getPackDirectory, readManifest, writeManifest } from '../mapPack/packDirectory'
import { describePack } from '../mapPack/packFiles'
import { listStreetNames } from '../mapPack/routing/listStreetNames'
import { runCommand } from '../utils/runCommand'
import { buildStreetVoiceFile } from './buildStreetVoiceFile'
import { synthesizeClip } from './synthesizeClip'

const MAX_FILE_BYTES = 25_000_000

runCommand(async () => {
  const packDirectory = getPackDirectory()
  const manifest = readManifest(packDirectory)
  const { buildId, packs } = manifest
  const fileNames = packs.streetNames.files.map(({ name }) => name)
  // The synthesiser's output differs between runs, so replacing the file would break downloads in progress.
  if (fileNames.includes(STREET_VOICE_FILE_NAME)) {
    console.log(`Build ${buildId} already has spoken street names`)
    return
  }

  const streetNames = listStreetNames(packDirectory).map(({ name }) => name.ka)
  console.log(`Synthesising the most important of ${streetNames.length} street names, which takes a few minutes`)
  const { bytes, streetCount } = buildStreetVoiceFile(streetNames, {
    buildId,
    maxByteLength: MAX_FILE_BYTES,
    synthesizeClip,
  })

  const buildDirectory = path.join(packDirectory, buildId)
  await writeFile(path.join(buildDirectory, STREET_VOICE_FILE_NAME), bytes)
  const streetNamesPack = await describePack(buildDirectory, [...fileNames, STREET_VOICE_FILE_NAME])
  await writeManifest(packDirectory, { ...manifest, packs: { ...packs, streetNames: streetNamesPack } })
  console.log(`Added ${streetCount} spoken street names (${(bytes.length / 1e6).toFixed(1)} MB) to build ${buildId}`)
})
