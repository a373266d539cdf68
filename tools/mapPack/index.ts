import { parseArgs } from 'node:util'
import { PACK_IDS } from '../../mobile/domain/mapPack/manifest'
import { resolveArgumentPath } from '../utils/paths'
import { runCommand } from '../utils/runCommand'
import { buildMapPacks } from './buildMapPacks'
import { BUILD_STEPS } from './buildSteps'
import { getPackDirectory } from './packDirectory'
import { readMapSource } from './readMapSource'

const MAP_NAME = 'Georgia'

const formatMegabytes = (byteCount: number): string => `${(byteCount / 1e6).toFixed(1)} MB`

const reportProgress = (message: string): void =>
  console.log(`${process.uptime().toFixed(0).padStart(4)} s  ${message}`)

runCommand(async () => {
  const { values, positionals } = parseArgs({ options: { elevation: { type: 'string' } }, allowPositionals: true })
  if (positionals.length !== 1) {
    throw new Error('Usage: npm run map:build -- <extract.osm.pbf> [--elevation <file.tif>]')
  }
  const extractPath = resolveArgumentPath(positionals[0])
  const packDirectory = getPackDirectory()

  reportProgress(`Reading ${extractPath}`)
  const source = await readMapSource(MAP_NAME, extractPath, values.elevation && resolveArgumentPath(values.elevation))
  const manifest = await buildMapPacks(source, { packDirectory, steps: BUILD_STEPS, reportProgress })

  for (const packId of PACK_IDS) {
    reportProgress(`Pack ${packId}: ${formatMegabytes(manifest.packs[packId].sizeBytes)}`)
  }
  reportProgress(`Peak memory: ${formatMegabytes(process.resourceUsage().maxRSS * 1024)}`)
  reportProgress(`Published build ${manifest.buildId} in ${packDirectory}`)
})
