import { parseArgs } from 'node:util'
import { getDownloadBytes } from '../../mobile/domain/mapPack/chunks'
import { PACK_IDS } from '../../mobile/domain/mapPack/manifest'
import { resolveArgumentPath } from '../utils/paths'
import { runCommand } from '../utils/runCommand'
import { buildMapPacks } from './buildMapPacks'
import { createWorkerStep } from './createWorkerStep'
import { getPackDirectory } from './packDirectory'
import { printProgress } from './printProgress'
import { readMapSource } from './readMapSource'
import { buildTiles } from './tiles/buildTiles'

const formatMegabytes = (byteCount: number): string => `${(byteCount / 1e6).toFixed(1)} MB`

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: { elevation: { type: 'string' } }, allowPositionals: true })
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run map:build -- <extract.osm.pbf> [--elevation <file.tif>]')
  }
  const sourcePaths = {
    extractPath: resolveArgumentPath(positionals[0]),
    elevationPath: values.elevation && resolveArgumentPath(values.elevation),
  }
  const packDirectory = getPackDirectory()

  printProgress(`Reading ${sourcePaths.extractPath}`)
  const source = await readMapSource(sourcePaths)
  // The worker starts first, because the tile step occupies this thread until it ends.
  const steps = [createWorkerStep(sourcePaths), buildTiles]
  const manifest = await buildMapPacks(source, { packDirectory, steps, reportProgress: printProgress })

  for (const packId of PACK_IDS) {
    const { files, sizeBytes } = manifest.packs[packId]
    const downloadSize = formatMegabytes(getDownloadBytes(files))
    printProgress(`Pack ${packId}: ${downloadSize} to download, ${formatMegabytes(sizeBytes)} on the phone`)
  }
  const { userCPUTime, systemCPUTime, maxRSS } = process.resourceUsage()
  const cpuTimeS = Math.round((userCPUTime + systemCPUTime) / 1e6)
  printProgress(`CPU time: ${cpuTimeS} s. Peak memory: ${formatMegabytes(maxRSS * 1024)}`)
  printProgress(`Published build ${manifest.buildId} in ${packDirectory}`)
})
