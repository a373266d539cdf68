import type { InstallationFile } from '@/domain/mapPack/installation'
import type { StoreDependencies } from '@/runtime/dependencies'
import { downloadChunk } from './downloadChunk'
import { findInvalidChunks, type InstallationChunk } from './storedChunks'

interface FilesDownload {
  buildId: string
  files: InstallationFile[]
  signal: AbortSignal
  onProgress: (remainingChunks: InstallationChunk[]) => void
}

/**
 * Makes every chunk of `files` match its checksum. A chunk that already does is not requested,
 * so the same call resumes an interrupted download and repairs a damaged pack.
 */
export const downloadFiles = async (
  dependencies: StoreDependencies,
  { buildId, files, signal, onProgress }: FilesDownload,
): Promise<void> => {
  const { mapPackFiles } = dependencies
  const fileSizes = await mapPackFiles.listFileSizes()
  // Writing chunks cannot shorten a file.
  for (const { storedName, sizeBytes } of files) {
    if ((fileSizes.get(storedName) ?? 0) > sizeBytes) {
      await mapPackFiles.deleteFile(storedName)
    }
  }

  const chunks = await findInvalidChunks(dependencies, files, signal)
  onProgress(chunks)
  for (const [index, chunk] of chunks.entries()) {
    await downloadChunk(dependencies, { buildId, chunk, signal })
    onProgress(chunks.slice(index + 1))
  }
}
