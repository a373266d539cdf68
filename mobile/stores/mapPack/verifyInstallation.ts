import { listInstallationFiles, type MapInstallation } from '@/domain/mapPack/installation'
import type { StoreDependencies } from '@/runtime/dependencies'
import { ApiError } from '@/services/ApiError'
import { logError } from '@/utils/logError'
import { downloadChunk } from './downloadChunk'
import { assertNotAborted } from './fileQueue'
import { findInvalidChunks } from './storedChunks'

/** `degraded`: only the drawing or a spoken name is affected, and a later attempt can repair it. */
export type VerificationResult = 'intact' | 'repaired' | 'degraded' | 'damaged'

/** Compares every chunk with its checksum, and downloads those that differ. Rejects when `signal` aborts. */
export const verifyInstallation = async (
  dependencies: StoreDependencies,
  installation: MapInstallation,
  signal: AbortSignal,
): Promise<VerificationResult> => {
  const invalidChunks = await findInvalidChunks(dependencies, listInstallationFiles(installation), signal)
  try {
    for (const chunk of invalidChunks) {
      await downloadChunk(dependencies, { buildId: installation.manifest.buildId, chunk, signal })
    }
    return invalidChunks.length > 0 ? 'repaired' : 'intact'
  } catch (error) {
    assertNotAborted(signal)
    logError('Repairing the map', error)
    // A driver without signal can use a map with a blank tile, but not one that may give a wrong route or place.
    const { router, search } = dependencies.mapPackOpeners
    const criticalFileNames = [...Object.values(router.fileNames), ...Object.values(search.fileNames)]
    const isCritical = invalidChunks.some(({ file }) => criticalFileNames.includes(file.name))
    const isBuildWithdrawn = error instanceof ApiError && error.status === 404
    return isCritical || isBuildWithdrawn ? 'damaged' : 'degraded'
  }
}
