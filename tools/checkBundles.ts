// Usage: npm run check:bundles [-- <directory>]. Checks the output of `npm run export --workspace @car-value/mobile`.
import { readFile, stat } from 'node:fs/promises'
import path from 'node:path'
import { resolveArgumentPath, ROOT_DIRECTORY } from './utils/paths'
import { runCommand } from './utils/runCommand'

const PLATFORMS = ['android', 'ios']
const ENTRY_SOURCE = '/mobile/index.ts'
const DEVELOPMENT_SOURCE = /^\/mobile\/(dev|test)\//

const checkBundle = async (bundlePath: string): Promise<void> => {
  const { sources }: { sources: string[] } = JSON.parse(await readFile(`${bundlePath}.map`, 'utf8'))
  // Without this, a change in Metro's path format would let every bundle pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundlePath} does not contain the entry point ${ENTRY_SOURCE}`)
  }
  const developmentSources = sources.filter((source) => DEVELOPMENT_SOURCE.test(source))
  if (developmentSources.length > 0) {
    throw new Error(`${bundlePath} contains development code: ${developmentSources.join(', ')}`)
  }
}

runCommand(async () => {
  const exportDirectory = resolveArgumentPath(process.argv[2] ?? path.join(ROOT_DIRECTORY, 'mobile/dist'))
  const { fileMetadata } = JSON.parse(await readFile(path.join(exportDirectory, 'metadata.json'), 'utf8'))
  for (const platform of PLATFORMS) {
    const bundlePath = path.join(exportDirectory, fileMetadata[platform].bundle)
    await checkBundle(bundlePath)
    const { size } = await stat(bundlePath)
    console.log(`${platform}: ${(size / 1e6).toFixed(1)} MB, no development code`)
  }
})
