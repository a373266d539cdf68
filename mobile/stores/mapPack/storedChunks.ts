import { listChunks, type Chunk } from '@/domain/mapPack/chunks'
import type { InstallationFile } from '@/domain/mapPack/installation'
import type { StoreDependencies } from '@/runtime/dependencies'
import { assertNotAborted } from './fileQueue'

export type InstallationChunk = Chunk<InstallationFile>

/** `fileSizes` has the size of each file on the phone. A stored chunk may still have the wrong content. */
export const isChunkStored = (
  { file, byteOffset, byteLength }: InstallationChunk,
  fileSizes: Map<string, number>,
): boolean => byteOffset + byteLength <= (fileSizes.get(file.storedName) ?? 0)

/** Returns the chunks of `files` that are not on the phone or do not match their checksum. Rejects when `signal` aborts. */
export const findInvalidChunks = async (
  { mapPackFiles, mapPackTransfer }: StoreDependencies,
  files: InstallationFile[],
  signal: AbortSignal,
): Promise<InstallationChunk[]> => {
  const fileSizes = await mapPackFiles.listFileSizes()
  const hasChecksum = async ({ file, byteOffset, byteLength, sha256 }: InstallationChunk): Promise<boolean> => {
    const bytes = await mapPackFiles.readChunk(file.storedName, byteOffset, byteLength)
    return (await mapPackTransfer.computeSha256(bytes)) === sha256
  }

  const invalidChunks: InstallationChunk[] = []
  for (const chunk of listChunks(files)) {
    assertNotAborted(signal)
    if (!isChunkStored(chunk, fileSizes) || !(await hasChecksum(chunk))) {
      invalidChunks.push(chunk)
    }
  }
  return invalidChunks
}
