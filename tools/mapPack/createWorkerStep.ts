import { once } from 'node:events'
import { Worker } from 'node:worker_threads'
import type { BuildContext, BuildStep } from './BuildStep'
import type { SourcePaths } from './readMapSource'

export type WorkerInput = SourcePaths & Pick<BuildContext, 'buildId' | 'outputDirectory'>

/** Returns a step that builds the routing and search files on a second thread. */
export const createWorkerStep =
  (sourcePaths: SourcePaths): BuildStep =>
  async ({ buildId, outputDirectory }) => {
    const workerData: WorkerInput = { ...sourcePaths, buildId, outputDirectory }
    // A worker does not inherit the TypeScript loader.
    const execArgv = ['--require', require.resolve('tsx/cjs')]
    const [fileNames] = await once(new Worker(require.resolve('./worker'), { workerData, execArgv }), 'message')
    return fileNames
  }
