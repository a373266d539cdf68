// Builds the sample map's packs, unless they were built from the same sources.
import { createHash } from 'node:crypto'
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs'
import path from 'node:path'
import { buildMapPacks } from '../../mapPack/buildMapPacks'
import { BUILD_STEPS } from '../../mapPack/buildSteps'
import { ROOT_DIRECTORY } from '../../utils/paths'
import { runCommand } from '../../utils/runCommand'
import { SAMPLE_PACK_DIRECTORY } from '../mapPacks'
import { createSampleSource } from './createSampleSource'

const SOURCE_DIRECTORIES = [
  'tools/dev/sampleMap',
  'tools/mapPack',
  ...['geo', 'mapPack', 'mapSearch', 'mapStyle', 'routing', 'text'].map((name) => `mobile/domain/${name}`),
]

const SOURCE_HASH_PATH = path.join(SAMPLE_PACK_DIRECTORY, 'sources.sha256')

const hashSources = (): string => {
  const hash = createHash('sha256')
  for (const directory of SOURCE_DIRECTORIES.map((relativePath) => path.join(ROOT_DIRECTORY, relativePath))) {
    const fileNames = readdirSync(directory, { recursive: true, encoding: 'utf8' }).filter((name) =>
      name.endsWith('.ts'),
    )
    fileNames.sort().forEach((fileName) => hash.update(readFileSync(path.join(directory, fileName))))
  }
  return hash.digest('hex')
}

runCommand(async () => {
  const sourceHash = hashSources()
  if (existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8') === sourceHash) {
    return
  }
  console.log('Building the sample map')
  await buildMapPacks(createSampleSource(), {
    packDirectory: SAMPLE_PACK_DIRECTORY,
    steps: BUILD_STEPS,
    reportProgress: () => undefined,
  })
  writeFileSync(SOURCE_HASH_PATH, sourceHash)
})
