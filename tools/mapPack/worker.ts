// The thread of `createWorkerStep`. Threads share no objects, so it reads the extract again.
import { parentPort, workerData } from 'node:worker_threads'
import { readBoundaries } from './boundaries'
import type { PackFileNames } from './BuildStep'
import type { WorkerInput } from './createWorkerStep'
import { printProgress } from './printProgress'
import { readMapSource } from './readMapSource'
import { buildRouting } from './routing/buildRouting'
import { runSteps } from './runSteps'
import { buildSearchIndexes } from './search/buildSearchIndexes'

const buildFiles = async ({ buildId, outputDirectory, ...sourcePaths }: WorkerInput): Promise<PackFileNames> => {
  const { osm, getElevationM } = await readMapSource(sourcePaths)
  const boundaries = readBoundaries(osm)
  const context = { buildId, osm, boundaries, getElevationM, outputDirectory, reportProgress: printProgress }
  return runSteps([buildRouting, buildSearchIndexes], context)
}

// A rejection reaches the main thread as the worker's `error` event.
void buildFiles(workerData).then((fileNames) => parentPort?.postMessage(fileNames))
